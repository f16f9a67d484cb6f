import { subMinutes } from 'date-fns/subMinutes'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import type { Task } from '../records'

/** Minutes before the due time. */
export const REMINDER_OFFSETS = { atTime: 0, hourBefore: 60, dayBefore: 1440 } as const

/** iOS holds 64 waiting notifications, and silently drops the rest. */
const MAX_REMINDERS = 60

type Timed = Pick<Task, 'dueAt' | 'reminderOffsetMin'>

export interface Reminder<T> {
  at: string
  tasks: T[]
  /** Later reminders did not fit, and are set only when the app next runs. */
  isLastToFit: boolean
}

export function remindAt({ dueAt, reminderOffsetMin }: Timed): string | null {
  return reminderOffsetMin === null ? null : subMinutes(dueAt, reminderOffsetMin).toISOString()
}

/** The soonest reminders still to come. Tasks whose reminders fall together share one. */
export function planReminders<T extends Timed>(openTasks: T[], now: Date): Reminder<T>[] {
  const present = now.toISOString()
  const coming = Object.entries(groupBy(openTasks, (task) => remindAt(task) ?? ''))
    .map(([at, tasks]) => ({ at, tasks }))
    .filter(({ at }) => at > present)
  const overflows = coming.length > MAX_REMINDERS
  return sortBy(coming, ['at'])
    .slice(0, MAX_REMINDERS)
    .map((one, index) => ({ ...one, isLastToFit: overflows && index === MAX_REMINDERS - 1 }))
}
