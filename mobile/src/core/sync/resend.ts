import { RECORD_TYPES } from '@broodbook/domain/records'
import { replay } from '@broodbook/domain/sync'
import { isNull } from 'drizzle-orm'
import { enqueue, outbox, recordTables, toVersion, type Db } from '@/core/journal'

/** Queues every record and photo on this phone, for a server restored from an older backup. */
export async function resendEverything(db: Db): Promise<void> {
  // What was waiting goes last, since an edit or a delete needs its record to be there.
  const waiting = await db.select().from(outbox).where(isNull(outbox.refusal)).orderBy(outbox.seq)
  await db.delete(outbox).where(isNull(outbox.refusal))

  for (const type of RECORD_TYPES) {
    const versions = (await db.select().from(recordTables[type])).map(toVersion)
    const changes = versions.flatMap((version) =>
      replay(version).map((edit) => ({ type, id: version.id, ...edit })),
    )
    await enqueue(db, changes)
  }
  await enqueue(
    db,
    waiting.map(({ seq, ...change }) => change),
  )
}
