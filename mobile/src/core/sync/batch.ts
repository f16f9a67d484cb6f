import { MAX_CHANGES, type SyncRequest } from '@broodbook/domain/sync'
import { getRows, outbox, readSyncState, type Db, type OutboxEntry } from '@/core/journal'
import { toChange } from './toChange'
import { LARGEST_TRIP_BYTES } from './tripSize'

export interface Batch {
  entries: OutboxEntry[]
  request: SyncRequest
}

function oldestWaiting(db: Db, limit: number): Promise<OutboxEntry[]> {
  return getRows(db, outbox, 'where refusal is null order by seq limit ?', [limit])
}

/** The oldest changes that are waiting, as many as fit in one request. */
export async function nextBatch(db: Db): Promise<Batch> {
  const { cursor, sender, fromStart, tripBytes } = await readSyncState(db)
  const waiting = await oldestWaiting(db, MAX_CHANGES)

  const entries: OutboxEntry[] = []
  let size = 0
  for (const entry of waiting) {
    if (size > (tripBytes ?? LARGEST_TRIP_BYTES)) break
    entries.push(entry)
    size += JSON.stringify(toChange(entry)).length
  }
  const changes = entries.map(toChange)
  const request = { cursor, changes, sender, fromStart, pageBytes: tripBytes, canRestamp: true }
  return { entries, request }
}

export async function hasMoreToSync(db: Db): Promise<boolean> {
  return (await oldestWaiting(db, 1)).length > 0 || (await readSyncState(db)).fromStart
}
