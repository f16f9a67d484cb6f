import {
  journalOf,
  withoutOrphans,
  type AnyRecord,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { RECORD_TYPES, type RecordType } from '@broodbook/domain/records'
import type { Db } from './db'
import { recordTables } from './tables'

export async function readWholeJournal(db: Db): Promise<WholeJournal> {
  const records = new Map<RecordType, AnyRecord[]>()
  for (const type of RECORD_TYPES) {
    const rows = await db.select().from(recordTables[type])
    records.set(
      type,
      rows.map(({ updatedAt, fieldTimes, ...record }) => record),
    )
  }
  return withoutOrphans(journalOf((type) => records.get(type) ?? []))
}
