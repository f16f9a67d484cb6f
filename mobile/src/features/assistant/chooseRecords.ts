import type { LeftOut, Source } from '@broodbook/domain/assistant'
import { dayOf } from '@broodbook/domain/dates'
import type { EventKind, RecordType } from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import type { Db } from '@/core/journal'
import { candidates, type Reach } from './candidates'

type Series = RecordType | EventKind | 'pass'

/** A count cannot be judged without the treatments around it. */
const MITES: Series[] = ['varroaCount', 'miteWash', 'treatment', 'pass']

const SERIES_OF: Record<Exclude<Source, 'notes'>, Series[]> = {
  inspections: ['inspection'],
  overview: ['inspection', 'task', ...MITES],
  tasks: ['task', 'pass'],
  counts: MITES,
  treatments: ['treatment', 'pass'],
  harvests: ['harvest'],
  feedings: ['feeding'],
  queens: ['queen'],
  weights: ['inspection'],
}

export interface Choice extends Reach {
  /** Takes only the records that one lookup reads. */
  source?: keyof typeof SERIES_OF
  room: number
}

/** When room is short, records are dropped from the end of this order. Tasks go soonest first. */
const MOST_NEEDED_FIRST = sql`
  case
    when is_latest and series = 'inspection' then 1
    when is_current and series <> 'task' then 2
    when series = 'task' then 3
    when is_latest then 4
    else 5
  end,
  iif(series = 'task', at, null), at desc, id desc`

/** The ids of as many records as there is room for, and an account of the rest. */
export async function chooseRecords(
  db: Db,
  choice: Choice,
): Promise<{ ids: string[]; leftOut: LeftOut | null }> {
  const { source, room } = choice
  const [ids, count, newestDropped] = await db.get<[string, number, string | null]>(sql`
    with wanted as (
      select *, row_number() over (
        partition by hive_id, series, is_current order by at desc, id desc
      ) = 1 as is_latest
      from (${candidates(choice)})
      where ${source ? sql`series in ${SERIES_OF[source]}` : sql`true`}
    ), placed as (
      select id, at, is_current, row_number() over (order by ${MOST_NEEDED_FIRST}) <= ${room} as fits
      from wanted
    )
    select json_group_array(id) filter (where fits),
      count(*) filter (where not fits),
      max(at) filter (where not fits and not is_current)
    from placed`)
  return {
    ids: JSON.parse(ids),
    leftOut: count > 0 ? { count, through: newestDropped && dayOf(newestDropped) } : null,
  }
}
