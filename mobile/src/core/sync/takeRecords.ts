import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import {
  isDeletion,
  MAX_CHANGES,
  mergeEdit,
  understood,
  type SyncedRecord,
  type Understanding,
} from '@broodbook/domain/sync'
import { chunk } from 'es-toolkit/array/chunk'
import { difference } from 'es-toolkit/array/difference'
import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'
import {
  entriesFor,
  isAmong,
  newerRecords,
  purgeRows,
  putRows,
  putVersions,
  rememberPlaces,
  type Db,
  type OutboxEntry,
  type VersionWithId,
} from '@/core/journal'

interface Pulled {
  record: SyncedRecord
  known: Understanding
}

/** Stores the server's records, with this phone's unsent changes laid on top. */
export async function takeRecords(db: Db, records: SyncedRecord[]): Promise<void> {
  if (records.length === 0) return
  const [markers, living] = partition(records, isDeletion)
  const pulled = living.map((record): Pulled => ({ record, known: understood(record) }))
  const newer = pulled.filter(({ known }) => !known.isComplete).map(({ record }) => record)

  await db.delete(newerRecords).where(isAmong(newerRecords.id, idsOf(records)))
  await putRows(db, newerRecords, newer)
  await rememberPlaces(db, idsOf(markers))

  const unsent = await unsentChanges(db, living)
  const namedByType = groupBy(records, ({ type }) => type)
  const pulledByType = groupBy(pulled, ({ record }) => record.type)
  for (const type of RECORD_TYPES) {
    const shown = (pulledByType[type] ?? [])
      .map((one) => versionToShow(type, one, unsent[one.record.id]))
      .filter((version) => version !== null)
    await purgeRows(db, type, difference(idsOf(namedByType[type] ?? []), idsOf(shown)))
    await putVersions(db, type, shown)
  }
}

/** Takes in what an update has made readable. It needs no signal. */
export async function retakeNewerRecords(db: Db): Promise<void> {
  for (const records of chunk(await db.select().from(newerRecords), MAX_CHANGES)) {
    await takeRecords(db, records)
  }
}

function idsOf(records: { id: string }[]): string[] {
  return records.map(({ id }) => id)
}

function versionToShow(
  type: RecordType,
  { record, known }: Pulled,
  unsentWithItsId: OutboxEntry[] = [],
): VersionWithId | null {
  const unsent = unsentWithItsId.filter((entry) => entry.type === type)
  if (!known.fields || unsent.some(isDeletion)) return null
  const { id, updatedAt, fieldTimes } = record
  const pulled: VersionWithId = { id, updatedAt, fieldTimes, fields: known.fields }
  return unsent.reduce((version, edit) => ({ ...mergeEdit(type, version, edit), id }), pulled)
}

async function unsentChanges(
  db: Db,
  records: SyncedRecord[],
): Promise<Record<string, OutboxEntry[]>> {
  const entries = await entriesFor(db, idsOf(records))
  const unsent = entries.filter(({ refusal }) => !refusal)
  return groupBy(unsent, ({ id }) => id)
}
