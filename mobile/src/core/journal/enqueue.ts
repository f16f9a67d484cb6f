import { photoKeysOf } from '@broodbook/domain/records'
import type { Version } from '@broodbook/domain/sync'
import { inArray, type SQL } from 'drizzle-orm'
import { putRows, type Db } from './db'
import { outbox, photoUploads } from './tables'

export type OutboxEntry = typeof outbox.$inferSelect

/** In place of the cursor of a phone that has pulled nothing yet. */
export const NOTHING_SEEN = ''

/** How an entry remembers the version that it changes. */
export function asBefore({
  fields,
  updatedAt,
  fieldTimes,
}: Version): Pick<OutboxEntry, 'before' | 'beforeTimes'> {
  return { before: fields, beforeTimes: { updatedAt, fieldTimes } }
}

/** The condition that picks these entries from the outbox. */
export function among(entries: OutboxEntry[]): SQL {
  const seqs = entries.map(({ seq }) => seq)
  return inArray(outbox.seq, seqs)
}

/** Queues changes for the server, along with the photos that they refer to. */
export async function enqueue(db: Db, changes: (typeof outbox.$inferInsert)[]): Promise<void> {
  const keys = changes.flatMap((change) => photoKeysOf(change.fields))
  await putRows(db, outbox, changes)
  await putRows(
    db,
    photoUploads,
    keys.map((key) => ({ key })),
  )
}
