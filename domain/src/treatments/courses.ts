import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { dayOf } from '../dates'
import type { HiveEvent, Task } from '../records'
import { daysOfWithdrawal } from './repeat'
import { lastPassOf } from './series'
import { lastDayOf, type Treatment } from './withdrawal'

export type Pass = Treatment & Pick<HiveEvent, 'id' | 'product' | 'courseId' | 'pass'>

export type PlannedPass = Pick<Task, 'id' | 'courseId' | 'pass' | 'dueAt'>

/** A treatment, or a series as one treatment: from its first pass to the last one planned. */
export type Course<P extends Pass = Pass> = P & {
  /** Oldest first. */
  given: P[]
  /** Soonest first. */
  planned: PlannedPass[]
}

function seriesOf<P extends Pass>(first: P, given: P[], openTasks: PlannedPass[]): Course<P> {
  const lastPass = lastPassOf(given)?.pass ?? 0
  const planned = sortBy(
    openTasks.filter((task) => task.courseId === first.courseId && (task.pass ?? 0) > lastPass),
    ['dueAt'],
  )
  const days = [...given.map(lastDayOf), ...planned.map(({ dueAt }) => dayOf(dueAt))]
  const periods = given.flatMap((pass) => daysOfWithdrawal(pass) ?? [])
  return {
    ...first,
    lastDayOn: days.sort().at(-1) ?? null,
    withdrawalDays: periods.length > 0 ? Math.max(...periods) : null,
    withdrawalEndsOn: null,
    given,
    planned,
  }
}

/** One hive's courses, oldest first. The tasks are the open ones of the hive and of its apiary. */
export function coursesOf<P extends Pass>(treatments: P[], openTasks: PlannedPass[]): Course<P>[] {
  const byCourse = groupBy(sortBy(treatments, ['at']), ({ id, courseId }) => courseId ?? id)
  return Object.values(byCourse).flatMap((given) => {
    const [first] = given
    if (!first) return []
    return first.pass ? seriesOf(first, given, openTasks) : { given, planned: [], ...first }
  })
}
