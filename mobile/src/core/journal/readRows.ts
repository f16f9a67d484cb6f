import { getTableColumns, type SQL } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import type { Db } from './db'
import { toRows } from './toRows'

/** Whole rows, for a select that can find thousands. */
export async function readRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  which?: SQL,
): Promise<Table['$inferSelect'][]> {
  return toRows(getTableColumns(table), await db.select().from(table).where(which).values())
}
