import { dayOf, daysBetween } from '../dates'
import { lastDayOf, type Treatment } from '../treatments/withdrawal'
import { isOverLimit, naturalAgainOn, type MiteLevel } from './levels'

type Course = Treatment & { pass?: number | null }

/** After this, a count says little about the colony. */
export const DAYS_A_COUNT_HOLDS = 60

export function stillHolds(when: string, today: string): boolean {
  return daysBetween(dayOf(when), today) <= DAYS_A_COUNT_HOLDS
}

/**
 * Whether a count on this day shows what a course has done. A dose or a pass on that day has yet to
 * work, whichever was written down first. Strips that come out on that day have had their time.
 */
export function hasWorkedBy(course: Course, day: string): boolean {
  const wasLeftIn = !course.pass && dayOf(course.at) < day
  return wasLeftIn ? lastDayOf(course) <= day : lastDayOf(course) < day
}

/** Strips that have had half their time, and still leave too many mites, are failing. */
function isHalfSpentBy(course: Course, day: string): boolean {
  const daysIn = daysBetween(dayOf(course.at), day)
  return !course.pass && daysIn > 0 && daysIn >= daysBetween(day, lastDayOf(course))
}

export function isTreatedSince({ at }: Pick<MiteLevel, 'at'>, courses: Treatment[]): boolean {
  const day = dayOf(at)
  return courses.some((course) => !hasWorkedBy(course, day) && !isHalfSpentBy(course, day))
}

/**
 * The count for which a colony needs attention: its latest natural one, if that is over the limit,
 * still holds, and has had no treatment since. `levels` are oldest first.
 */
export function tooManyMites(
  levels: MiteLevel[],
  courses: Treatment[],
  today: string,
): MiteLevel | null {
  const latest = levels.filter(({ treated }) => treated === null).at(-1)
  if (!latest || !isOverLimit(latest)) return null
  return stillHolds(latest.at, today) && !isTreatedSince(latest, courses) ? latest : null
}

/** Whether a course is under way, or ended so lately that a count could still show what it did. */
export function isRecent(course: Treatment, today: string): boolean {
  return stillHolds(naturalAgainOn(course), today)
}

/** Where a colony stands now. Each is null if there is no such record, or only an old one. */
export interface Standing<C> {
  counted: MiteLevel | null
  treated: C | null
  tooHigh: MiteLevel | null
}

/** Both lists are oldest first. */
export function standingOf<C extends Treatment>(
  levels: MiteLevel[],
  courses: C[],
  today: string,
): Standing<C> {
  return {
    counted: levels.filter(({ at }) => stillHolds(at, today)).at(-1) ?? null,
    treated: courses.filter((course) => isRecent(course, today)).at(-1) ?? null,
    tooHigh: tooManyMites(levels, courses, today),
  }
}
