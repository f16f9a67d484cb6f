import { fieldNames, type Fields, type RecordType } from '@broodbook/domain/records'
import { getTableColumns, getTableName, type Column } from 'drizzle-orm'
import * as allTables from './tables'

const tables = allTables satisfies { [T in RecordType]: Record<keyof Fields<T>, Column> }

export function tableName(type: RecordType): string {
  return getTableName(tables[type])
}

export function columnOf(type: RecordType, field: string): Column {
  const columns: Record<string, Column> = getTableColumns(tables[type])
  const column = columns[field]
  if (!column) throw new Error(`The table ${tableName(type)} has no column for ${field}`)
  return column
}

export function asIso(column: string): string {
  return `to_char("${column}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}

/** Selects a type's rows in the shape that sync sends, ready for a `where`. */
export function selectRecords(type: RecordType): string {
  const fields = fieldNames(type).map((field) => {
    const { name, columnType } = columnOf(type, field)
    return `${columnType === 'PgTimestamp' ? asIso(name) : `"${name}"`} as "${field}"`
  })
  return `select '${type}'::text as type, id, seq, ${asIso('updated_at')} as "updatedAt",
      (select row_to_json(fields) from (select ${fields.join(', ')}) as fields) as fields,
      field_times as "fieldTimes"
    from ${tableName(type)}`
}

/** Saves any number of one account's records ($1) from one JSON array ($2), with their sizes ($3). */
export function upsertRecords(type: RecordType): string {
  const fields = ['id', 'workSeq', 'seq', 'sender', 'updatedAt', 'fieldTimes', ...fieldNames(type)]
  const columns = fields.map((field) => `"${columnOf(type, field).name}"`)
  const given = fields.map((field) => `"${field}" ${columnOf(type, field).getSQLType()}`)
  return `insert into ${tableName(type)} as held (owner_id, json_bytes, ${columns.join(', ')})
    select $1, * from rows from (unnest($3::int[]), json_to_recordset($2) as (${given.join(', ')}))
    on conflict (owner_id, id) do update
    set others_seq = case when held.sender = excluded.sender then held.others_seq else held.seq end,
      work_seq = coalesce(excluded.work_seq, held.work_seq),
      json_bytes = excluded.json_bytes, ${columns
        .slice(2)
        .map((column) => `${column} = excluded.${column}`)
        .join(', ')}`
}
