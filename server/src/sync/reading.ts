import { RECORD_TYPES, type RecordRef, type RecordType } from '@broodbook/domain/records'
import type { Sql } from '../database/database'
import { asIso, selectRecords, tableName } from '../records/statements'
import { keyOf, type Held, type Stored } from './stored'

export type Row = Stored & { seq: string }

export const SELECT_MARKERS = `select type, id, seq, ${asIso('updated_at')} as "updatedAt",
    json_build_object('deletedAt', ${asIso('deleted_at')}) as fields, null::jsonb as "fieldTimes"
  from markers`

/** One look at the primary key for each id, where `id = any(…)` may search the whole account. */
function selectByIds(type: RecordType): string {
  return `select found.* from unnest($2::uuid[]) as wanted, lateral (
      ${selectRecords(type)} where owner_id = $1 and id = wanted
      union all
      ${SELECT_MARKERS} where owner_id = $1 and id = wanted and type = '${type}'
      limit 1
    ) as found`
}

function idsByType(refs: RecordRef[]): [RecordType, string[]][] {
  return RECORD_TYPES.flatMap((type) => {
    const ids = new Set(refs.filter((ref) => ref.type === type).map((ref) => ref.id))
    return ids.size > 0 ? [[type, [...ids]]] : []
  })
}

export async function readRecords(sql: Sql, ownerId: string, refs: RecordRef[]): Promise<Held> {
  const held: Held = new Map()
  for (const [type, ids] of idsByType(refs)) {
    const rows = await sql.query<Row>(selectByIds(type), [ownerId, ids])
    for (const { seq, ...record } of rows) held.set(keyOf(record), record)
  }
  return held
}

/** The size in bytes of each of the records that is stored, under its `keyOf`. */
export async function readSizes(
  sql: Sql,
  ownerId: string,
  refs: RecordRef[],
): Promise<Map<string, number>> {
  const sizes = new Map<string, number>()
  for (const [type, ids] of idsByType(refs)) {
    const rows = await sql.query<{ id: string; bytes: number }>(
      `select found.* from unnest($2::uuid[]) as wanted, lateral (
         select id, json_bytes as bytes from ${tableName(type)}
         where owner_id = $1 and id = wanted limit 1
       ) as found`,
      [ownerId, ids],
    )
    for (const { id, bytes } of rows) sizes.set(keyOf({ type, id }), bytes)
  }
  return sizes
}
