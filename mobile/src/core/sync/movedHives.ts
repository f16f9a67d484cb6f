import { isDeletion, type SyncedRecord } from '@broodbook/domain/sync'
import { watchCourses } from '@/core/data'
import { readVersions, type Writer } from '@/core/journal'

/**
 * Lets a treatment's tasks follow the hives that a reply moves. Call it before the reply is stored,
 * and what it returns afterwards.
 */
export async function watchMovedHives(
  writer: Writer,
  records: SyncedRecord[],
): Promise<() => Promise<void>> {
  const pulled = records.filter((record) => record.type === 'hive' && !isDeletion(record))
  if (pulled.length === 0) return () => Promise.resolve()

  const apiaryOf = new Map(pulled.map(({ id, fields }) => [id, fields.apiaryId]))
  const held = await readVersions(writer.db, 'hive', [...apiaryOf.keys()])
  const hasMoves = held.some(({ id, fields }) => fields.apiaryId !== apiaryOf.get(id))
  return hasMoves ? watchCourses(writer) : () => Promise.resolve()
}
