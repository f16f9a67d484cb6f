import type { LeftOut, Series } from '@broodbook/domain/assistant'
import { dayOf, latestOf } from '@broodbook/domain/dates'
import type { RecordType } from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { Db } from '@/core/journal'
import { candidates, type Reach } from './candidates'

export interface Choice extends Reach {
  series: Series[]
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

type Row = [type: RecordType, ids: string, dropped: number, newestDropped: string | null]

/** The ids of as many records as there is room for, and an account of the rest. */
export async function chooseRecords(
  db: Db,
  choice: Choice,
): Promise<{ idsOf: Map<RecordType, string[]>; leftOut: LeftOut | null }> {
  const { series, room } = choice
  const rows = await db.values<Row>(sql`
    with wanted as (
      select *, row_number() over (
        partition by hive_id, series, is_current order by at desc, id desc
      ) = 1 as is_latest
      from (${candidates(choice)})
      where series in ${series}
    ), placed as (
      select type, id, at, is_current,
        row_number() over (order by ${MOST_NEEDED_FIRST}) <= ${room} as fits
      from wanted
    )
    select type, json_group_array(id) filter (where fits),
      count(*) filter (where not fits),
      max(at) filter (where not fits and not is_current)
    from placed group by type`)
  const count = sumBy(rows, ([, , dropped]) => dropped)
  const newestDropped = latestOf(rows.map(([, , , at]) => at)) ?? null
  return {
    idsOf: new Map(rows.map(([type, ids]) => [type, JSON.parse(ids)])),
    leftOut: count > 0 ? { count, through: newestDropped && dayOf(newestDropped) } : null,
  }
}
