import type { Citation, EventKind } from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import {
  apiaries,
  events,
  hives,
  inspections,
  queenObservations,
  queens,
  tasks,
  varroaCounts,
  type Db,
} from '@/core/journal'
import { isAmong } from './chooseRecords'

export interface CitedRecord {
  /** Its hive's name, or its apiary's. */
  place: string
  /** A hive itself has no date. */
  at: string | null
  kind: EventKind | null
}

/** By id. A record that is deleted, or whose hive is, is missing. */
export type CitedRecords = Record<string, CitedRecord>

export async function readCited(db: Db, citations: Citation[]): Promise<CitedRecords> {
  const ids = citations.map(({ recordId }) => recordId)
  const isCited = isAmong(sql`own.id`, ids)
  const rows = await db.values<[string, string, string | null, EventKind | null]>(sql`
    select cited.id, coalesce(${hives.name}, ${apiaries.name}) as place, cited.at, cited.kind
    from (
      select id, hive_id, apiary_id, due_at as at, null as kind from ${tasks} as own where ${isCited}
      union all select id, id, null, null, null from ${hives} as own where ${isCited}
      union all select id, hive_id, null, at, null from ${inspections} as own where ${isCited}
      union all select id, hive_id, null, at, kind from ${events} as own where ${isCited}
      union all select id, hive_id, null, at, null from ${varroaCounts} as own where ${isCited}
      union all select id, hive_id, null, started_on, null from ${queens} as own where ${isCited}
      union all select own.id, hive_id, null, date, null from ${queenObservations} as own
        join ${queens} on ${queens.id} = queen_id where ${isCited}
    ) as cited
    left join ${hives} on ${hives.id} = cited.hive_id
    left join ${apiaries} on ${apiaries.id} = cited.apiary_id
    where place is not null`)
  return Object.fromEntries(rows.map(([id, place, at, kind]) => [id, { place, at, kind }]))
}
