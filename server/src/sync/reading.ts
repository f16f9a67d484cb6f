import { RECORD_TYPES, type RecordRef, type RecordType } from '@broodbook/domain/records'
import type { Sql } from '../database/database'
import { asIso, selectRecords } from '../records/statements'
import { keyOf, type Held, type Stored } from './stored'

export const PAGE_SIZE = 1000

type Row = Stored & { seq: string }

const SELECT_MARKERS = `select type, id, seq, ${asIso('updated_at')} as "updatedAt",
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

export async function readRecords(sql: Sql, ownerId: string, refs: RecordRef[]): Promise<Held> {
  const held: Held = new Map()
  for (const type of RECORD_TYPES) {
    const ids = new Set(refs.filter((ref) => ref.type === type).map((ref) => ref.id))
    if (ids.size === 0) continue
    const rows = await sql.query<Row>(selectByIds(type), [ownerId, [...ids]])
    for (const { seq, ...record } of rows) held.set(keyOf(record), record)
  }
  return held
}

// `seq > 0` is the condition of `changesIndex`.
const NEXT_CHANGED = `where owner_id = $1 and seq > 0 and seq > $2 order by seq limit ${PAGE_SIZE}`

const SELECT_PAGE = `${[...RECORD_TYPES.map(selectRecords), SELECT_MARKERS]
  .map((select) => `(${select} ${NEXT_CHANGED})`)
  .join(' union all ')} order by seq limit ${PAGE_SIZE}`

export interface Page {
  records: Stored[]
  /** The last change that the page covers. */
  position: number
}

/** The records that changed after a position, in the order of their commits. */
export async function readPage(sql: Sql, ownerId: string, after: number): Promise<Page> {
  const rows = await sql.query<Row>(SELECT_PAGE, [ownerId, after])
  return {
    records: rows.map(({ seq, ...record }) => record),
    position: Number(rows.at(-1)?.seq ?? after),
  }
}
