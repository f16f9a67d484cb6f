import { randomUUID } from 'node:crypto'
import { adder, emptyJournal } from '@broodbook/dev/testing/journal'
import { dayOf } from '@broodbook/domain/dates'
import { jumpTo } from '@broodbook/domain/rounds'
import { expect, it } from 'vitest'
import { writeLocal } from '@/core/journal'
import { changeRound, readRoundsUnderWay } from './storedRound'

const ofRelease1 = {
  startedAt: new Date(2026, 5, 1, 10).toISOString(),
  passed: { [randomUUID()]: randomUUID(), [randomUUID()]: null },
  atHiveId: randomUUID(),
}

async function addYard(writer) {
  const add = adder(writer)
  return add('hive', { apiaryId: (await add('apiary')).id })
}

async function readBack(changed, today = '2026-06-01') {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    const { id, apiaryId } = await addYard(writer)
    await writeLocal(writer.db, 'round', { ...ofRelease1, apiaryId, ...changed(id) })
  })
  return (await journal.read((db) => readRoundsUnderWay(db, today)))[0]?.round
}

it('resumes a round of release 1.0, as of the day it began', async () => {
  expect(await readBack(() => ({}))).toMatchObject({ ...ofRelease1, walkedOn: '2026-06-01' })
})

it('keeps the hives passed when the place in the yard is bad', async () => {
  expect(await readBack(() => ({ atHiveId: 3 }))).toMatchObject({ ...ofRelease1, atHiveId: null })
})

it('has no round under way when the stored one names no apiary', async () => {
  expect(await readBack(() => ({ apiaryId: null }))).toBeUndefined()
})

it('takes a round that passed its last hive yesterday to be over', async () => {
  expect(await readBack((id) => ({ passed: { [id]: null } }), '2026-06-02')).toBeUndefined()
})

it('keeps a round when another apiary’s is started', async () => {
  const journal = await emptyJournal()
  await journal.write(async (writer) => {
    for (const { id, apiaryId } of [await addYard(writer), await addYard(writer)])
      await changeRound(writer.db, apiaryId, (round) => jumpTo(round, id))
  })

  expect(await journal.read((db) => readRoundsUnderWay(db, dayOf(new Date())))).toHaveLength(2)
})
