import { photoKeysOf } from '@broodbook/domain/records'
import type { Version } from '@broodbook/domain/sync'
import { inArray, type SQL } from 'drizzle-orm'
import { getRows, putRows, type Db } from './db'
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

/** The outbox's entries for some records, oldest first. */
export function entriesFor(db: Db, ids: string[]): Promise<OutboxEntry[]> {
  const clauses = 'where id in (select value from json_each(?)) order by seq'
  return getRows(db, outbox, clauses, [JSON.stringify(ids)])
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
