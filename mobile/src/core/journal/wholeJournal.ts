import {
  journalOf,
  withoutOrphans,
  type AnyRecord,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { RECORD_TYPES, type AnyFields, type RecordType } from '@broodbook/domain/records'
import { omit } from 'es-toolkit/object/omit'
import type { Db } from './db'
import { columnsOf } from './rows'
import { recordTables } from './tables'

/** With no JIT, Drizzle takes several times as long over each cell as this loop does. */
async function readAll(db: Db, type: RecordType): Promise<AnyRecord[]> {
  const fields = omit(columnsOf(type), ['updatedAt', 'fieldTimes'])
  const columns = Object.entries(fields).map(([name, column], place) => ({ name, column, place }))
  const rows: unknown[][] = await db.select(fields).from(recordTables[type]).values()
  const empty: AnyFields = Object.fromEntries(columns.map(({ name }) => [name, null]))
  return rows.map((cells) => {
    const record = { ...empty }
    for (const { name, column, place } of columns) {
      if (cells[place] !== null) record[name] = column.mapFromDriverValue(cells[place])
    }
    return record as AnyRecord
  })
}

export async function readWholeJournal(db: Db): Promise<WholeJournal> {
  const records = new Map<RecordType, AnyRecord[]>()
  for (const type of RECORD_TYPES) records.set(type, await readAll(db, type))
  return withoutOrphans(journalOf((type) => records.get(type) ?? []))
}
