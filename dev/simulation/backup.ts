import { RECORD_TYPES } from '@broodbook/domain/records'
import type { Sql } from '@broodbook/server/database/database'
import { tableName } from '@broodbook/server/records/statements'

/** One account's rows, as a JSON object with a list for each table. */
export interface Dump {
  ownerId: string
  rows: string
}

const TABLES = [
  ...RECORD_TYPES.map(tableName),
  'markers',
  'commits',
  'receipts',
  'photo_uses',
  'journal_sizes',
]

function onEveryTable(statement: (table: string) => string): string {
  return `with ${TABLES.map((table) => `on_${table} as (${statement(table)})`).join()} select`
}

const DUMP = `select json_build_object(${TABLES.map(
  (table) =>
    `'${table}', (select coalesce(json_agg(${table}), '[]') from ${table} where owner_id = $1)`,
).join()})::text as rows`

const EMPTY = onEveryTable((table) => `delete from ${table} where owner_id = $1`)

const FILL = onEveryTable(
  (table) =>
    `insert into ${table} select * from jsonb_populate_recordset(null::${table}, $1::jsonb -> '${table}')`,
)

export async function dumpOf(sql: Sql, ownerId: string): Promise<Dump> {
  const [dump] = await sql.query<{ rows: string }>(DUMP, [ownerId])
  return { ownerId, rows: dump?.rows ?? '{}' }
}

/** Gives an empty account the rows of a dump, which may be another account's. */
export async function fill(sql: Sql, ownerId: string, dump: Dump): Promise<void> {
  await sql.query(FILL, [dump.rows.replaceAll(dump.ownerId, ownerId)])
}

export async function restore(sql: Sql, ownerId: string, dump: Dump): Promise<void> {
  await sql.query(EMPTY, [ownerId])
  await fill(sql, ownerId, dump)
}

/** Copies one account's rows, and returns a function that puts them back as they were. */
export async function backUp(sql: Sql, ownerId: string): Promise<() => Promise<void>> {
  const dump = await dumpOf(sql, ownerId)
  return () => restore(sql, ownerId, dump)
}
