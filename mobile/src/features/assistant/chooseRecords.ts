import type { AskableType, LeftOut, Source } from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import type { Cutoff } from '@broodbook/domain/hives'
import type { EventKind } from '@broodbook/domain/records'
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import { isOpenTask, mayLastUntil } from '@/core/data'
import {
  events,
  inspections,
  queenObservations,
  queens,
  tasks,
  varroaCounts,
  type Db,
} from '@/core/journal'

/** Of each series, a hive's latest record is the last to be dropped. */
type Series = AskableType | EventKind

const SERIES_OF: Record<Exclude<Source, 'notes'>, Series[]> = {
  inspections: ['inspection'],
  overview: ['inspection', 'task'],
  tasks: ['task'],
  counts: ['varroaCount'],
  treatments: ['treatment'],
  harvests: ['harvest'],
  feedings: ['feeding'],
  queens: ['queen'],
  weights: ['inspection'],
}

export interface Choice {
  hiveIds: string[]
  apiaryIds: string[]
  since: Cutoff
  today: string
  /** Takes only the records that one lookup reads. */
  source?: keyof typeof SERIES_OF
  room: number
}

/** One parameter however long the list, since SQLite limits their number. */
export function isAmong(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}

/** An open task, a reigning queen or a running treatment is never too old, so it has no `at`. */
function candidates({ hiveIds, apiaryIds, since, today }: Choice): SQL {
  const ofHives = isAmong(sql`hive_id`, hiveIds)
  const isRecent = sql`${ofHives} and at >= ${since.instant}`
  const mayBeRunning = sql`kind = 'treatment' and ${mayLastUntil(today)}`
  return sql`
    select id, hive_id, 'inspection' as series, at, null as due_at
      from ${inspections} where ${isRecent}
    union all select id, hive_id, kind, iif(${mayBeRunning}, null, at), null
      from ${events} where ${ofHives} and (at >= ${since.instant} or ${mayBeRunning})
    union all select id, hive_id, 'varroaCount', at, null
      from ${varroaCounts} where ${isRecent}
    union all select id, hive_id, 'queen', ended_on, null
      from ${queens} where ${ofHives} and (ended_on is null or ended_on >= ${since.day})
    union all select seen.id, hive_id, 'queenObservation', date, null
      from ${queenObservations} as seen join ${queens} on ${queens.id} = queen_id
      where ${ofHives} and date >= ${since.day}
    union all select id, hive_id, 'task', null, due_at
      from ${tasks} where ${isOpenTask} and (${ofHives} or ${isAmong(sql`apiary_id`, apiaryIds)})`
}

/** The ids of as many records as there is room for, and an account of the rest. */
export async function chooseRecords(
  db: Db,
  choice: Choice,
): Promise<{ ids: string[]; leftOut: LeftOut | null }> {
  const { source, room } = choice
  const [ids, count, newestDropped] = await db.get<[string, number, string | null]>(sql`
    with aged as (
      select *, row_number() over (partition by hive_id, series order by at desc, id desc) as age
      from (${candidates(choice)})
      where ${source ? sql`series in ${SERIES_OF[source]}` : sql`true`}
    ), placed as (
      select id, at, row_number() over (
        order by (age = 1 and series = 'inspection') desc, (at is null) desc, due_at,
          (age = 1) desc, at desc, id desc
      ) <= ${room} as fits
      from aged
    )
    select json_group_array(id) filter (where fits),
      count(*) filter (where not fits),
      max(at) filter (where not fits)
    from placed`)
  return {
    ids: JSON.parse(ids),
    leftOut: count > 0 ? { count, through: newestDropped && dayOf(newestDropped) } : null,
  }
}
