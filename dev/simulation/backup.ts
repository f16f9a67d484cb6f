import { RECORD_TYPES } from '@broodbook/domain/records'
import type { Sql } from '@broodbook/server/database/database'
import { tableName } from '@broodbook/server/records/statements'

const TABLES = [...RECORD_TYPES.map(tableName), 'markers', 'commits', 'receipts']

/** Copies one account's rows, and returns a function that puts them back as they were. */
export async function backUp(sql: Sql, ownerId: string): Promise<() => Promise<void>> {
  const saved = new Map<string, string | null | undefined>()
  for (const table of TABLES) {
    const [dump] = await sql.query<{ rows: string | null }>(
      `select json_agg(${table})::text as rows from ${table} where owner_id = $1`,
      [ownerId],
    )
    saved.set(table, dump?.rows)
  }

  return async () => {
    for (const [table, rows] of saved) {
      await sql.query(`delete from ${table} where owner_id = $1`, [ownerId])
      await sql.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [rows],
      )
    }
  }
}
