import { LIVING_STATUSES } from '@broodbook/domain/hives'
import { sql } from 'drizzle-orm'
import { hives, tasks } from '@/core/journal'

/** A repeat stays hidden while the task before it is open, as after an Undo, or repeats no more. */
const isHiddenRepeat = sql`exists (
  select 1 from ${tasks} as previous
  where previous.id = ${tasks}.previous_task_id
    and (previous.done_at is null or previous.repeat = 'none')
)`

const isForGoneColony = sql`(${tasks}.restock_act_id is not null or exists (
  select 1 from ${hives} as gone where gone.id = ${tasks}.hive_id and gone.status not in ${LIVING_STATUSES}
))`

export const isOpenTask = sql`(${tasks.doneAt} is null and not ${isHiddenRepeat} and not ${isForGoneColony})`
