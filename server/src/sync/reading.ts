import { RECORD_TYPES, type RecordRef, type RecordType } from '@broodbook/domain/records'
import type { Sql } from '../database/database'
import { asIso, selectRecords, tableName } from '../records/statements'
import { keyOf, type Held, type Stored } from './stored'

export type Row = Stored & { seq: string }

export const MARKER_BYTES = 200

export const SELECT_MARKERS = `select type, id, seq, ${asIso('updated_at')} as "updatedAt",
    json_build_object('deletedAt', ${asIso('deleted_at')}) as fields, null::jsonb as "fieldTimes"
  from markers`

/** One look at the primary key for each id, where `id = any(…)` may search the whole account. */
function selectByIds(type: RecordType, ofRecords: string, ofMarkers: string): string {
  return `select found.* from unnest($2::uuid[]) as wanted, lateral (
      ${ofRecords} where owner_id = $1 and id = wanted
      union all
      ${ofMarkers} where owner_id = $1 and id = wanted and type = '${type}'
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
    const select = selectByIds(type, selectRecords(type), SELECT_MARKERS)
    const rows = await sql.query<Row>(select, [ownerId, ids])
    for (const { seq, ...record } of rows) held.set(keyOf(record), record)
  }
  return held
}

type Sized = RecordRef & { bytes: number }

/** Those of the records that are stored or have a marker, without their fields. */
export async function readSizes(sql: Sql, ownerId: string, refs: RecordRef[]): Promise<Sized[]> {
  const found: Sized[][] = []
  for (const [type, ids] of idsByType(refs)) {
    const select = selectByIds(
      type,
      `select '${type}'::text as type, id, json_bytes as bytes from ${tableName(type)}`,
      `select type, id, ${MARKER_BYTES} from markers`,
    )
    found.push(await sql.query<Sized>(select, [ownerId, ids]))
  }
  return found.flat()
}
