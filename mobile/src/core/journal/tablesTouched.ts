import type { SqlConnection } from '@/core/services'

// Screens refresh by the tables that statements touch. A table that went unnoticed would leave a
// screen out of date, so a statement whose tables cannot be told is refused.

const WRITE = /\b(?:into|update(?:\s+or\s+\w+)?|delete\s+from)\b\W*(\w+)/i

export async function readTableNames(connection: SqlConnection): Promise<Set<string>> {
  const rows = await connection.query("select name from sqlite_master where type = 'table'", [])
  return new Set(rows.map(([name]) => String(name)))
}

/** Any word that is a table's name counts, since one refresh too many does no harm. */
export function tablesReadBy(sql: string, tableNames: Set<string>): string[] {
  const words = sql.toLowerCase().split(/\W+/)
  const tables = words.filter((word) => tableNames.has(word))
  if (tables.length === 0) throw new Error(`This live query names no table to follow: ${sql}`)
  return tables
}

/** Null for a statement that changes no rows. */
export function tableWrittenBy(sql: string, tableNames: Set<string>): string | null {
  const table = WRITE.exec(sql)?.[1]?.toLowerCase()
  if (table === undefined) return null
  if (!tableNames.has(table)) throw new Error(`Cannot tell which table this changes: ${sql}`)
  return table
}
