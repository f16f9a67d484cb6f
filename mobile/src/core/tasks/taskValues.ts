import { dayOf, shiftDay, startOf } from '@broodbook/domain/dates'
import { taskFields } from '@broodbook/domain/records'
import { REMINDER_OFFSETS } from '@broodbook/domain/tasks'
import { set } from 'date-fns/set'
import type { z } from 'zod'

const USUAL_HOUR = 10

/** What a keeper enters for a task, apart from its hive or apiary. */
export const taskSchema = taskFields.pick({
  title: true,
  dueAt: true,
  reminderOffsetMin: true,
  repeat: true,
  note: true,
})

export type TaskValues = z.output<typeof taskSchema>

/** Due tomorrow morning, with a reminder then. */
export function emptyTask(title = ''): TaskValues {
  const tomorrow = startOf(shiftDay(dayOf(new Date()), 1))
  const dueAt = set(tomorrow, { hours: USUAL_HOUR }).toISOString()
  return { title, dueAt, reminderOffsetMin: REMINDER_OFFSETS.atTime, repeat: 'none', note: '' }
}
