import { sql } from 'drizzle-orm'
import { tasks } from '@/core/journal'

/** A repeat stays hidden while the task before it is open, as after an Undo, or repeats no more. */
export const isOpenTask = sql`(${tasks.doneAt} is null and not exists (
  select 1 from ${tasks} as previous
  where previous.id = ${tasks}.previous_task_id
    and (previous.done_at is null or previous.repeat = 'none')
))`
