import {
  DAYS_UNTIL_EGGS_ARE_NEW,
  GIVEN_A_QUEEN,
  type Plan,
  type StepTask,
} from '@broodbook/domain/raising'
import { LIVING_STATUSES } from '@broodbook/domain/hives'
import { and, inArray, sql, type Column, type SQL } from 'drizzle-orm'
import { events, hives, inspections, queenPlans, queens, tasks, type Db } from '@/core/journal'
import { restockedAt } from './lives'

const hasEggs = sql`exists (select 1 from ${inspections} as seen
  where seen.hive_id = queen_plans.hive_id and seen.eggs_seen
    and seen.at >= strftime('%Y-%m-%dT%H:%M:%fZ', queen_plans.at, ${`+${DAYS_UNTIL_EGGS_ARE_NEW} days`}))`

const firstDay = sql`date(queen_plans.at, 'localtime')`

const hasQueenFromElsewhere = sql`exists (select 1 from ${queens} as came
  where came.hive_id = queen_plans.hive_id and (
    (came.origin = 'purchased' and queen_plans.left_with not in ${GIVEN_A_QUEEN}
      and came.started_on >= ${firstDay} and came.ended_on is not ${firstDay})
    or exists (select 1 from ${events} as joining where joining.act_id = came.act_id
      and joining.change in ('split', 'merge') and joining.at > queen_plans.at)))`

/** The present colony's latest plan, unless `isPlanOver` holds for it. */
export function isRunningPlanOf(hiveId: Column): SQL {
  const latest = sql`select rowid from ${queenPlans} as own
    where own.hive_id = ${hiveId} order by own.at desc, own.id desc limit 1`
  return sql`(queen_plans.rowid = (${latest}) and not ${hasEggs} and not ${hasQueenFromElsewhere}
    and queen_plans.at >= ${restockedAt(sql`queen_plans.hive_id`)})`
}

const itsTasks = sql`(select json_group_array(
    json_object('id', step.id, 'planStep', plan_step, 'dueAt', due_at, 'doneAt', done_at)
  ) from ${tasks} as step where step.plan_id = queen_plans.id
)`.mapWith((json): StepTask[] => JSON.parse(json))

/** By hive id. `which` is a condition on the hives table. */
export async function readRunningPlans(db: Db, which?: SQL): Promise<Map<string, Plan>> {
  const { hiveId, id, at, leftWith } = queenPlans
  const rows = await db
    .select({ hiveId, id, at, leftWith, tasks: itsTasks })
    .from(hives)
    .crossJoin(queenPlans)
    .where(and(inArray(hives.status, LIVING_STATUSES), isRunningPlanOf(hives.id), which))
  return new Map(rows.map((plan) => [plan.hiveId, plan]))
}
