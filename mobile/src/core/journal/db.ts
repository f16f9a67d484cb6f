import { getTableColumns, getTableName } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { chunk } from 'es-toolkit/array/chunk'
import { memoize } from 'es-toolkit/function/memoize'
import type { SqlConnection, SqlValue } from '@/core/services'

/** Drizzle, and the plain `query` beneath it. */
export type Db = SqliteRemoteDatabase & { $client: Pick<SqlConnection, 'query'> }

export function dbOn(connection: Pick<SqlConnection, 'query'>): Db {
  const db = drizzle(async (sql, params, method) => {
    const rows = await connection.query(sql, params)
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
  return Object.assign(db, { $client: connection })
}

const layoutOf = memoize((table: SQLiteTable) => {
  const columns = Object.entries(getTableColumns(table))
  const names = columns.map(([, column]) => `"${column.name}"`).join(', ')
  return { columns, names, placeholders: `(${columns.map(() => '?').join(', ')})` }
})

/** Whole rows, for the selects of every save and sync. Drizzle builds one slower than SQLite runs it. */
export async function getRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  clauses = '',
  params: SqlValue[] = [],
): Promise<Table['$inferSelect'][]> {
  const { columns, names } = layoutOf(table)
  const select = `select ${names} from "${getTableName(table)}" ${clauses}`
  return (await db.$client.query(select, params)).map((cells) => {
    const row: Record<string, unknown> = {}
    columns.forEach(([key, column], place) => {
      row[key] = cells[place] === null ? null : column.mapFromDriverValue(cells[place])
    })
    return row
  })
}

const ROWS_PER_STATEMENT = 200

/** Inserts rows, in place of any with the same key. Drizzle's `values()` is slow by the thousand. */
export async function putRows(
  db: Db,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  const { columns, names, placeholders } = layoutOf(table)
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const params = some.flatMap((row) =>
      columns.map(([key, column]) => {
        const value = row[key] ?? null
        return value === null ? null : (column.mapToDriverValue(value) as SqlValue)
      }),
    )
    const values = some.map(() => placeholders).join(', ')
    await db.$client.query(
      `replace into "${getTableName(table)}" (${names}) values ${values}`,
      params,
    )
  }
}
