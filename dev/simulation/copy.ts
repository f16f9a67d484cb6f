import {
  RECORD_TYPES,
  type AnyFields,
  type RecordRef,
  type RecordType,
} from '@broodbook/domain/records'
import { getTableName } from 'drizzle-orm'
import { getRows, recordTables, toVersion, type Db } from '@/core/journal'

export type Held = RecordRef & { fields: AnyFields }

/** A journal's records, by id. */
export type Copy = Map<string, Held>

/** By table, the records that were read and have not been written since. */
export type Unchanged = Map<string, Held[]>

/** Reads every record, also inside an open transaction. */
export async function readCopy(db: Db, unchanged: Unchanged): Promise<Copy> {
  const copy: Copy = new Map()
  for (const type of RECORD_TYPES) {
    const table = getTableName(recordTables[type])
    const records = unchanged.get(table) ?? (await readAll(db, type))
    unchanged.set(table, records)
    for (const record of records) copy.set(record.id, record)
  }
  return copy
}

async function readAll(db: Db, type: RecordType): Promise<Held[]> {
  const rows = await getRows(db, recordTables[type])
  return rows.map(toVersion).map(({ id, fields }) => ({ type, id, fields }))
}
