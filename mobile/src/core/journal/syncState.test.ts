import { emptyJournal } from '@broodbook/dev/testing/journal'
import { expect, it } from 'vitest'
import { writeLocal } from './localValues'
import { readSyncState } from './syncState'

const ofRelease1 = {
  cursor: '15.15.f022c0bdef90655c',
  fromStart: false,
  progress: 1,
  clockOffsetMs: -101,
  lastSyncedAt: '2026-06-01T10:00:00.000Z',
  sender: '580d6580-64af-4f2f-9988-33532149f9b9',
}

async function readBack(stored: unknown) {
  const journal = await emptyJournal()
  await journal.write(({ db }) => writeLocal(db, 'sync', stored))
  return journal.read(readSyncState)
}

it('opens the sync state of release 1.0', async () => {
  expect(await readBack(ofRelease1)).toMatchObject(ofRelease1)
})

it('keeps the cursor and the sender when another field is bad', async () => {
  expect(await readBack({ ...ofRelease1, clockOffsetMs: null })).toMatchObject({
    ...ofRelease1,
    clockOffsetMs: 0,
  })
})

it('pulls everything again when none of it can be read', async () => {
  expect(await readBack('nonsense')).toMatchObject({ cursor: null, lastSyncedAt: null })
})
