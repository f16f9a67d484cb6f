import { emptyJournal } from '@broodbook/dev/testing/journal'
import { creation } from '@broodbook/dev/testing/records'
import { beforeEach, expect, it, vi } from 'vitest'
import { findRecord, newerRecords, readGap, updateSyncState, type Journal } from '@/core/journal'
import { startSync } from './startSync'

beforeEach(() => {
  vi.useFakeTimers({ now: 0 })
  return () => vi.useRealTimers()
})

function startOn(journal: Journal) {
  const seconds: number[] = []
  const closing = new AbortController()
  async function api() {
    seconds.push(Date.now() / 1000)
    return { records: [], refused: [], cursor: '', more: false, serverTime: new Date().toJSON() }
  }
  return {
    seconds,
    closing,
    sync: startSync({ journal, api, photos: {}, signal: closing.signal, reportError: vi.fn() }),
  }
}

it('pulls once a minute until the account is closed', async () => {
  const { seconds, closing, sync } = startOn(await emptyJournal())

  sync.request()
  await vi.advanceTimersByTimeAsync(150_000)
  closing.abort()
  await vi.advanceTimersByTimeAsync(150_000)

  expect(seconds).toEqual([0, 60, 120])
})

it('takes in what the app could not read before its update, with no call to the server', async () => {
  const journal = await emptyJournal()
  const orchard = creation('apiary', { name: 'Orchard' })
  await journal.write(async ({ db }) => {
    await updateSyncState(db, { progress: 1 })
    await db.insert(newerRecords).values(orchard)
  })

  const { seconds } = startOn(journal)

  const found = await journal.read((db) => findRecord(db, 'apiary', orchard.id))
  expect([found?.name, await journal.read(readGap), seconds]).toEqual(['Orchard', null, []])
})
