import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { apiary } from './apiary'
import { hive } from './hive'

export const task = pgTable(
  'tasks',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id'),
    apiaryId: uuid('apiary_id'),
    title: text('title').notNull(),
    note: text('note').notNull(),
    dueAt: instant('due_at').notNull(),
    reminderOffsetMin: integer('reminder_offset_min'),
    repeat: text('repeat').notNull(),
    doneAt: instant('done_at'),
    firstDueAt: instant('first_due_at'),
    previousTaskId: uuid('previous_task_id'),
    restockActId: uuid('restock_act_id'),
    courseId: uuid('course_id'),
    pass: integer('pass'),
    planId: uuid('plan_id'),
    planStep: text('plan_step'),
    doneActId: uuid('done_act_id'),
  },
  (table) => [
    ...recordKeys(table),
    ...belongsTo(hive, table.ownerId, table.hiveId),
    ...belongsTo(apiary, table.ownerId, table.apiaryId),
  ],
)
