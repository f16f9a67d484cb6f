import { RECORD_TYPES } from '@broodbook/domain/records'
import {
  isDeletion,
  merge,
  understood,
  type SyncedRecord,
  type Version,
} from '@broodbook/domain/sync'
import { and, inArray, isNull } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'
import { outbox, purgeRows, putVersions, type Db, type OutboxEntry } from '@/core/journal'

/**
 * Stores the server's records, with this phone's unsent changes laid on top. A type or a field
 * that this app does not know has no table or column, and is passed over.
 */
export async function takeRecords(db: Db, records: SyncedRecord[]): Promise<void> {
  const unsent = await unsentChanges(db, records)
  const changesTo = ({ type, id }: SyncedRecord): OutboxEntry[] => unsent[`${type} ${id}`] ?? []

  for (const type of RECORD_TYPES) {
    const [gone, kept] = partition(
      records.filter((record) => record.type === type),
      (record) => isDeletion(record) || changesTo(record).some(isDeletion),
    )
    const versions = kept.flatMap((record) => {
      const known = understood(type, record)
      return known ? { ...changesTo(record).reduce<Version>(merge, known), id: record.id } : []
    })
    await purgeRows(
      db,
      type,
      gone.map(({ id }) => id),
    )
    await putVersions(db, type, versions)
  }
}

async function unsentChanges(
  db: Db,
  records: SyncedRecord[],
): Promise<Record<string, OutboxEntry[]>> {
  const ids = records.map(({ id }) => id)
  const entries = await db
    .select()
    .from(outbox)
    .where(and(inArray(outbox.id, ids), isNull(outbox.refusal)))
    .orderBy(outbox.seq)
  return groupBy(entries, ({ type, id }) => `${type} ${id}`)
}
