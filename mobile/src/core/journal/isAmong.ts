import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

/** One parameter however long the list, since SQLite limits their number. */
export function isAmong(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}
