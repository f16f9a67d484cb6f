import { photoKeysOf } from '@broodbook/domain/records'
import { putRows, type Db } from './db'
import { outbox, photoUploads } from './tables'

export type OutboxEntry = typeof outbox.$inferSelect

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
