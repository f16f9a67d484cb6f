import { getTableColumns, getTableName } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { chunk } from 'es-toolkit/array/chunk'
import { memoize } from 'es-toolkit/function/memoize'
import type { SqlConnection, SqlValue } from '@/core/services'
import { toRows } from './toRows'

/** Drizzle, and the plain `query` beneath it. */
export type Db = SqliteRemoteDatabase & { $client: Pick<SqlConnection, 'query'> }

export function dbOn(connection: Pick<SqlConnection, 'query'>): Db {
  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params)
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
  return Object.assign(db, { $client: connection })
}

function namesOf(columns: { column: SQLiteColumn }[]): string {
  return columns.map(({ column }) => `"${column.name}"`).join(', ')
}

const layoutOf = memoize((table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column }))
  return { columns, names: namesOf(columns) }
})

/** Whole rows, for the selects of every save and sync. Drizzle builds one slower than SQLite runs it. */
export async function getRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  clauses = '',
  params: SqlValue[] = [],
): Promise<Table['$inferSelect'][]> {
  const { names } = layoutOf(table)
  const select = `select ${names} from "${getTableName(table)}" ${clauses}`
  return toRows(getTableColumns(table), await db.$client.query(select, params))
}

const ROWS_PER_STATEMENT = 200

/** Inserts rows, in place of any with the same key. Drizzle's `values()` is slow by the thousand. */
export async function putRows(
  db: Db,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    // Most of a record's columns are empty, and each parameter costs time.
    const filled = layoutOf(table).columns.filter(({ key }) => isFilledInAny(some, key))
    const params: SqlValue[] = []
    for (const row of some) {
      for (const { key, column } of filled) {
        const value = row[key] ?? null
        params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue))
      }
    }
    const placeholders = `(${filled.map(() => '?').join(', ')})`
    const values = some.map(() => placeholders).join(', ')
    await db.$client.query(
      `replace into "${getTableName(table)}" (${namesOf(filled)}) values ${values}`,
      params,
    )
  }
}

function isFilledInAny(rows: Record<string, unknown>[], key: string): boolean {
  return rows.some((row) => (row[key] ?? null) !== null)
}
