import { PLAN_STEPS, REPEATS } from '@broodbook/domain/records'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const tasks = sqliteTable(
  'tasks',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id'),
    apiaryId: text('apiary_id'),
    title: text('title').notNull(),
    note: text('note').notNull(),
    dueAt: text('due_at').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    repeat: text('repeat', { enum: REPEATS }).notNull(),
    doneAt: text('done_at'),
    firstDueAt: text('first_due_at'),
    previousTaskId: text('previous_task_id'),
    restockActId: text('restock_act_id'),
    courseId: text('course_id'),
    pass: integer('pass'),
    planId: text('plan_id'),
    planStep: text('plan_step', { enum: PLAN_STEPS }),
    doneActId: text('done_act_id'),
  },
  (table) => [
    indexOfFilled('tasks_of_act', table.actId),
    indexOfFilled('tasks_of_import', table.importId),
    indexOfFilled('tasks_of_restock', table.restockActId),
    indexOfFilled('tasks_of_course', table.courseId),
    indexOfFilled('tasks_of_plan', table.planId),
    indexOfFilled('tasks_done_by_act', table.doneActId),
    index('tasks_of_hive').on(table.hiveId, table.doneAt, table.dueAt),
    index('tasks_of_apiary').on(table.apiaryId, table.doneAt, table.dueAt),
    index('repeats_of_task').on(table.previousTaskId),
    index('tasks_by_state').on(table.doneAt, table.dueAt),
  ],
)
