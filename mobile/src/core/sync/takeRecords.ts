import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import {
  isDeletion,
  MAX_CHANGES,
  mergeEdit,
  understood,
  type SyncedRecord,
  type Understanding,
  type Version,
} from '@broodbook/domain/sync'
import { inArray } from 'drizzle-orm'
import { chunk } from 'es-toolkit/array/chunk'
import { difference } from 'es-toolkit/array/difference'
import { groupBy } from 'es-toolkit/array/groupBy'
import { partition } from 'es-toolkit/array/partition'
import {
  entriesFor,
  newerRecords,
  purgeRows,
  putRows,
  putVersions,
  rememberPlaces,
  type Db,
  type OutboxEntry,
  type VersionWithId,
} from '@/core/journal'

type Pulled = SyncedRecord & { known: Understanding }

/** Stores the server's records, with this phone's unsent changes laid on top. */
export async function takeRecords(db: Db, records: SyncedRecord[]): Promise<void> {
  if (records.length === 0) return
  const [markers, living] = partition(records, isDeletion)
  const pulled = living.map((record): Pulled => ({ ...record, known: understood(record) }))
  const newer = pulled.filter(({ known }) => !known.isComplete)

  await db.delete(newerRecords).where(inArray(newerRecords.id, idsOf(records)))
  await putRows(db, newerRecords, newer)
  await rememberPlaces(db, idsOf(markers))

  const unsent = await unsentChanges(db, living)
  for (const type of RECORD_TYPES) {
    const isOfType = (record: SyncedRecord): boolean => record.type === type
    if (!records.some(isOfType)) continue
    const shown = pulled
      .filter(isOfType)
      .flatMap((record) => versionToShow(type, record, unsent[`${type} ${record.id}`] ?? []) ?? [])
    await purgeRows(db, type, difference(idsOf(records.filter(isOfType)), idsOf(shown)))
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
  { known, ...record }: Pulled,
  unsent: OutboxEntry[],
): VersionWithId | null {
  if (!known.fields || unsent.some(isDeletion)) return null
  const pulled: Version = { ...record, fields: known.fields }
  return {
    ...unsent.reduce((version, edit) => mergeEdit(type, version, edit), pulled),
    id: record.id,
  }
}

async function unsentChanges(
  db: Db,
  records: SyncedRecord[],
): Promise<Record<string, OutboxEntry[]>> {
  const entries = await entriesFor(db, idsOf(records))
  const unsent = entries.filter(({ refusal }) => !refusal)
  return groupBy(unsent, ({ type, id }) => `${type} ${id}`)
}
