import { isRecordType, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, type SyncReply } from '@broodbook/domain/sync'
import { and, eq, isNull, notExists } from 'drizzle-orm'
import { partition } from 'es-toolkit/array/partition'
import { putRows, type Db } from './db'
import { isAmong } from './isAmong'
import { readVersion } from './rows'
import { outbox, tombstones } from './tables'

export async function hasTombstone(db: Db, id: string): Promise<boolean> {
  return (await db.$count(tombstones, eq(tombstones.id, id))) > 0
}

/** Whether a record is gone from this phone, be its delete synced or still in the outbox. */
export async function wasDeleted(db: Db, ref: RecordRef): Promise<boolean> {
  if (await readVersion(db, ref)) return false
  return (await db.$count(outbox, eq(outbox.id, ref.id))) > 0 || hasTombstone(db, ref.id)
}

/** Remembers the deletes in a reply, and forgets any that a restored server has declined. */
export async function takeTombstones(db: Db, { records, cursor }: SyncReply): Promise<void> {
  const [markers, living] = partition(records, isDeletion)
  const rows = markers
    .filter(({ type }) => isRecordType(type))
    .map((one) => ({ ...one, seen: cursor }))
  await putRows(db, tombstones, rows)
  if (living.length === 0) return

  const ids = living.map(({ id }) => id)
  const onItsWay = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.id, tombstones.id), eq(outbox.resent, true), isNull(outbox.refusal)))
  await db.delete(tombstones).where(and(isAmong(tombstones.id, ids), notExists(onItsWay)))
}
