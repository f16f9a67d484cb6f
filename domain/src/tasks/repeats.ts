import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { max } from 'date-fns/max'
import { set } from 'date-fns/set'
import { v5 as uuidFrom } from 'uuid'
import { dayOf, startOf } from '../dates'
import type { Task } from '../records'

/** Every phone must derive the same ids, so this can never change. */
const REPEATS_NAMESPACE = '8f0c6d52-3b7e-4a19-9d64-5e2a71c0b8f3'

const STEPS = { weekly: addWeeks, monthly: addMonths }

type Step = (start: Date, count: number) => Date

/** Derived, so that two phones which both complete a task make one next task between them. */
export function nextTaskId(taskId: string): string {
  return uuidFrom(taskId, REPEATS_NAMESPACE)
}

/** The task that completing this one makes, or null if it does not repeat. */
export function nextOccurrence(task: Task, now: Date): Task | null {
  if (task.repeat === 'none') return null
  const step = STEPS[task.repeat]
  const start = seriesStart(task, step)
  const past = max([task.dueAt, now])
  return {
    ...task,
    id: nextTaskId(task.id),
    previousTaskId: task.id,
    firstDueAt: start.toISOString(),
    dueAt: firstInSeries(start, step, (date) => date > past).toISOString(),
    doneAt: null,
    actId: null,
    importId: null,
    courseId: null,
    pass: null,
    doneActId: null,
  }
}

/** A task moved to another day starts its series anew. A new time keeps the series' days. */
function seriesStart({ dueAt, firstDueAt }: Task, step: Step): Date {
  const due = new Date(dueAt)
  const first = new Date(firstDueAt ?? dueAt)
  const planned = firstInSeries(first, step, (date) => date >= startOf(dayOf(due)))
  if (planned.getTime() === due.getTime()) return first
  if (dayOf(planned) !== dayOf(due)) return due
  return set(first, {
    hours: due.getHours(),
    minutes: due.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  })
}

function firstInSeries(start: Date, step: Step, fits: (date: Date) => boolean): Date {
  let count = 0
  while (!fits(step(start, count))) count++
  return step(start, count)
}
