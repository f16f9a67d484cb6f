import { setHours } from 'date-fns/setHours'
import { maxBy } from 'es-toolkit/array/maxBy'
import { range } from 'es-toolkit/math/range'
import { dayOf, shiftDay, startOf } from '../dates'
import { naturalAgainOn } from '../mites/levels'
import { LIMITS, type HiveEvent, type Task } from '../records'
import { shortened, TASK_HOUR } from './takeOuts'
import type { Treatment } from './withdrawal'

type Plan = Pick<HiveEvent, 'passes' | 'passEveryDays'>
type SeriesPass = Treatment & Plan & Pick<HiveEvent, 'pass'>

export interface CourseTitles {
  pass(pass: number): string
  /** Null if the keeper wants no task for it. */
  recount: string | null
}

export function lastPassOf<P extends Pick<SeriesPass, 'pass'>>(given: P[]): P | undefined {
  return maxBy(given, ({ pass }) => pass ?? 0)
}

/** The days between passes count from the last one given, so a late pass moves the rest. */
function dayOfPass(pass: number, last: SeriesPass): string {
  return shiftDay(dayOf(last.at), (pass - (last.pass ?? 1)) * (last.passEveryDays ?? 0))
}

/** A treatment that is being entered, as it will be once all its passes are given. */
export function asPlanned<T extends SeriesPass>(first: T): T {
  const isNewSeries = first.pass === null && first.passes !== null
  return isNewSeries ? { ...first, lastDayOn: dayOfPass(first.passes ?? 1, first) } : first
}

/** The day for a course's task: one of its passes, or with no pass its recount. */
export function plannedDay(
  pass: number | null,
  course: Treatment & { given: SeriesPass[] },
): string {
  const last = lastPassOf(course.given)
  return pass && last ? dayOfPass(pass, last) : naturalAgainOn(course)
}

/** The tasks that follow from a treatment that is being entered. */
export function tasksOfCourse(
  first: SeriesPass,
  titles: CourseTitles,
): Pick<Task, 'pass' | 'title' | 'dueAt' | 'reminderOffsetMin'>[] {
  const passes = range(2, (first.passes ?? 1) + 1).map((pass) => ({
    pass,
    title: titles.pass(pass),
    day: dayOfPass(pass, first),
  }))
  const recount = titles.recount
    ? [{ pass: null, title: titles.recount, day: naturalAgainOn(asPlanned(first)) }]
    : []
  return [...passes, ...recount].map(({ pass, title, day }) => ({
    pass,
    title: shortened(title, LIMITS.line),
    dueAt: setHours(startOf(day), TASK_HOUR).toISOString(),
    reminderOffsetMin: 0,
  }))
}
