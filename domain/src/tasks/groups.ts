import { dayOf, shiftDay, startOf } from '../dates'
import type { Task } from '../records'

export const TASK_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const

export type TaskGroup = (typeof TASK_GROUPS)[number]

/** A task counts as each of these when it is due before that instant. */
export type DueLimits = Record<'overdue' | 'today' | 'thisWeek', string>

/** The week is today and the six days after it, so that it is not empty on a Sunday. */
export function dueLimits(now: Date): DueLimits {
  const midnightIn = (days: number): string => startOf(shiftDay(dayOf(now), days)).toISOString()
  return { overdue: now.toISOString(), today: midnightIn(1), thisWeek: midnightIn(7) }
}

export function taskGroup({ dueAt, doneAt }: Pick<Task, 'dueAt' | 'doneAt'>, now: Date): TaskGroup {
  if (doneAt !== null) return 'done'
  const limits = dueLimits(now)
  if (dueAt < limits.overdue) return 'overdue'
  return dueAt < limits.today ? 'today' : 'upcoming'
}
