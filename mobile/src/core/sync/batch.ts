import { MAX_CHANGES, type SyncRequest } from '@broodbook/domain/sync'
import { isNull } from 'drizzle-orm'
import { outbox, readSyncState, type Db, type OutboxEntry } from '@/core/journal'
import { toChange } from './toChange'
import { LARGEST_TRIP_BYTES } from './tripSize'

export interface Batch {
  entries: OutboxEntry[]
  request: SyncRequest
}

/** The oldest changes that are waiting, as many as fit in one request. */
export async function nextBatch(db: Db): Promise<Batch> {
  const { cursor, sender, fromStart, tripBytes } = await readSyncState(db)
  const waiting = await db
    .select()
    .from(outbox)
    .where(isNull(outbox.refusal))
    .orderBy(outbox.seq)
    .limit(MAX_CHANGES)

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
  const rows = await db
    .select({ seq: outbox.seq })
    .from(outbox)
    .where(isNull(outbox.refusal))
    .limit(1)
  return rows.length > 0 || (await readSyncState(db)).fromStart
}
