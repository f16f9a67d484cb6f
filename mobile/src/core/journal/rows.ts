import type { RecordOf, RecordRef, RecordType } from '@broodbook/domain/records'
import type { Version } from '@broodbook/domain/sync'
import { getTableColumns, inArray } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'
import { getRows, putRows, type Db } from './db'
import type * as tables from './tables'
import { recordTables } from './tables'

/** A table gets its migration only if it is exported by its own name. */
type ExportedTable = (typeof tables)[keyof typeof tables]

type Row = (typeof recordTables)[RecordType]['$inferSelect']

export type VersionWithId = Version & { id: string }

/** By the names of their fields. */
export function columnsOf(type: RecordType): Record<string, SQLiteColumn> {
  return getTableColumns(recordTables[type] satisfies ExportedTable)
}

export function toVersion({ id, updatedAt, fieldTimes, ...fields }: Row): VersionWithId {
  return { id, updatedAt, fieldTimes, fields }
}

export async function readVersion(db: Db, { type, id }: RecordRef): Promise<Version | undefined> {
  const [row] = await getRows(db, recordTables[type], 'where id = ?', [id])
  return row && toVersion(row)
}

export async function readVersions(
  db: Db,
  type: RecordType,
  ids: string[],
): Promise<VersionWithId[]> {
  const table = recordTables[type]
  return (await db.select().from(table).where(inArray(table.id, ids))).map(toVersion)
}

export async function findRecord<T extends RecordType>(
  db: Db,
  type: T,
  id: string,
): Promise<RecordOf<T> | null> {
  const version = await readVersion(db, { type, id })
  return version ? ({ id, ...version.fields } as RecordOf<T>) : null
}

export async function putVersions(db: Db, type: RecordType, all: VersionWithId[]): Promise<void> {
  const rows = all.map(({ id, updatedAt, fieldTimes, fields }) => ({
    ...fields,
    id,
    updatedAt,
    fieldTimes,
  }))
  await putRows(db, recordTables[type], rows)
}

export async function purgeRows(db: Db, type: RecordType, ids: string[]): Promise<void> {
  const table = recordTables[type]
  if (ids.length > 0) await db.delete(table).where(inArray(table.id, ids))
}
