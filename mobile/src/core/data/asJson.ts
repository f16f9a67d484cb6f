import { sql, type GetColumnData, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

type Fields = Record<string, SQL | SQLiteColumn>

type RowOf<F extends Fields> = {
  [Name in keyof F]: F[Name] extends SQLiteColumn
    ? GetColumnData<F[Name]>
    : F[Name] extends SQL<infer Value>
      ? Value
      : never
}

/**
 * Selects fields as one column of JSON, for a query over every hive. With no JIT, Drizzle takes
 * longer over each cell than SQLite does to find it. A boolean comes back as 0 or 1, and the JSON
 * of a subquery as text, unless they go through `json()`.
 */
export function asJson<F extends Fields>(fields: F): { row: SQL<RowOf<F>> } {
  const pairs = Object.entries(fields).map(([name, field]) => sql`${name}, ${field}`)
  return { row: sql`json_object(${sql.join(pairs, sql`, `)})`.mapWith(JSON.parse) }
}

/** Like `asJson`, with all of the rows in the query's one cell, and in no order. */
export function allAsJson<F extends Fields>(fields: F): { rows: SQL<RowOf<F>[]> } {
  return { rows: sql`json_group_array(${asJson(fields).row})`.mapWith(JSON.parse) }
}
