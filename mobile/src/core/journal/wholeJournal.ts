import {
  journalOf,
  withoutOrphans,
  type AnyRecord,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import { omit } from 'es-toolkit/object/omit'
import type { Db } from './db'
import { columnsOf } from './rows'
import { recordTables } from './tables'
import { toRows } from './toRows'

async function readAll(db: Db, type: RecordType): Promise<AnyRecord[]> {
  const fields = omit(columnsOf(type), ['updatedAt', 'fieldTimes'])
  return toRows(fields, await db.select(fields).from(recordTables[type]).values()) as AnyRecord[]
}

export async function readWholeJournal(db: Db): Promise<WholeJournal> {
  const records = new Map<RecordType, AnyRecord[]>()
  for (const type of RECORD_TYPES) records.set(type, await readAll(db, type))
  return withoutOrphans(journalOf((type) => records.get(type) ?? []))
}
