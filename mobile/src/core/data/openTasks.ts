import { LIVING_STATUSES } from '@broodbook/domain/hives'
import { sql } from 'drizzle-orm'
import { events, hives, queenPlans, tasks } from '@/core/journal'
import { restockedAt } from './lives'
import { isRunningPlanOf } from './runningPlans'

/** A repeat stays hidden while the task before it is open, as after an Undo, or repeats no more. */
const isHiddenRepeat = sql`exists (
  select 1 from ${tasks} as previous
  where previous.id = ${tasks}.previous_task_id
    and (previous.done_at is null or previous.repeat = 'none')
)`

const isForGoneColony = sql`(${tasks}.restock_act_id is not null or exists (
  select 1 from ${hives} as gone where gone.id = ${tasks}.hive_id and gone.status not in ${LIVING_STATUSES}
))`

/** Selects the colonies that a course's task is for: those that stand there and lack its pass. */
export const hivesAwaitingTask = sql`
  select given.hive_id from ${events} as given join ${hives} as treated on treated.id = given.hive_id
  where given.course_id = ${tasks}.course_id
    and (treated.id = ${tasks}.hive_id or treated.apiary_id = ${tasks}.apiary_id)
    and treated.status in ${LIVING_STATUSES} and given.at >= ${restockedAt(sql`treated.id`)}
  group by given.hive_id having ${tasks}.pass is null or max(given.pass) < ${tasks}.pass`

const isAwaited = sql`(${tasks}.course_id is null or exists (${hivesAwaitingTask}))`

const isStillPlanned = sql`(${tasks}.plan_id is null or exists (
  select 1 from ${queenPlans} where queen_plans.id = ${tasks}.plan_id and ${isRunningPlanOf(queenPlans.hiveId)}
))`

export const isOpenTask = sql`(${tasks.doneAt} is null and not ${isHiddenRepeat} and not ${isForGoneColony}
  and ${isAwaited} and ${isStillPlanned})`
