import {
  descriptionOf,
  PARENT_LINKS,
  type Citation,
  type EventKind,
  type RecordType,
} from '@broodbook/domain/records'
import { sql, type SQL } from 'drizzle-orm'
import { uniq } from 'es-toolkit/array/uniq'
import { columnsOf, events, isAmong, recordTables, type Db } from '@/core/journal'

export interface CitedRecord {
  /** Its hive's name, or its apiary's. Empty for a record that belongs to neither. */
  place: string
  /** A hive or an apiary is cited with no date. */
  at: string | null
  kind: EventKind | null
}

/** By id. A record that is deleted, or whose parent is, is missing. */
export type CitedRecords = Record<string, CitedRecord>

type Row = [id: string, place: string, at: string | null, kind: EventKind | null]

function isPlace(type: RecordType): type is 'hive' | 'apiary' {
  return type === 'hive' || type === 'apiary'
}

/** Follows a row's parents up to a hive or an apiary. Null when a parent is deleted. */
function placeOf(type: RecordType): SQL {
  if (isPlace(type)) return sql`${recordTables[type].name}`
  const cases = PARENT_LINKS.filter(({ child }) => child === type).map(({ field, parent }) => {
    const parentId = columnsOf(type)[field]
    const parents = recordTables[parent]
    return sql`when ${parentId} is not null
      then (select ${placeOf(parent)} from ${parents} where ${parents.id} = ${parentId})`
  })
  return cases.length > 0 ? sql`case ${sql.join(cases, sql` `)} else '' end` : sql`''`
}

function readRows(db: Db, type: RecordType, ids: string[]): Promise<Row[]> {
  const table = recordTables[type]
  const at = isPlace(type) ? null : columnsOf(type)[descriptionOf(type).dateField]
  const kind = type === 'event' ? events.kind : null
  return db.values<Row>(sql`
    select ${table.id}, ${placeOf(type)} as cited_place, ${at} as cited_at, ${kind} as cited_kind
    from ${table} where ${isAmong(table.id, ids)} and cited_place is not null`)
}

export async function readCited(db: Db, citations: Citation[]): Promise<CitedRecords> {
  const ids = citations.map(({ recordId }) => recordId)
  const types = uniq(citations.map(({ recordType }) => recordType))
  const rows = await Promise.all(types.map((type) => readRows(db, type, ids)))
  return Object.fromEntries(rows.flat().map(([id, place, at, kind]) => [id, { place, at, kind }]))
}
