import { randomUUID } from 'node:crypto'
import { emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { writeLocal } from '@/core/journal'
import { readRoundUnderWay } from './storedRound'

const ofRelease1 = {
  apiaryId: randomUUID(),
  startedAt: '2026-06-01T10:00:00.000Z',
  passed: { [randomUUID()]: randomUUID(), [randomUUID()]: null },
  atHiveId: randomUUID(),
}

async function readBack(stored: unknown) {
  const journal = await emptyJournal()
  await journal.write(({ db }) => writeLocal(db, 'round', stored))
  return (await journal.read(readRoundUnderWay))?.round
}

it('resumes a round of release 1.0', async () => {
  expect(await readBack(ofRelease1)).toMatchObject(ofRelease1)
})

it('keeps the hives passed when the place in the yard is bad', async () => {
  expect(await readBack({ ...ofRelease1, atHiveId: 3 })).toMatchObject({
    ...ofRelease1,
    atHiveId: null,
  })
})

it('has no round under way when the stored one names no apiary', async () => {
  expect(await readBack({ passed: {} })).toBeUndefined()
})
