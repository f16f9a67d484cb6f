import { dayOf, daysBetween } from '../dates'
import { lastDayOf, type Treatment } from '../treatments/withdrawal'
import { isOverLimit, type MiteLevel } from './levels'

/** After this, a count says little about the colony. */
export const DAYS_A_COUNT_HOLDS = 60

export function stillHolds(when: string, today: string): boolean {
  return daysBetween(dayOf(when), today) <= DAYS_A_COUNT_HOLDS
}

/** A treatment on the day of a count answers it, whichever of the two was written down first. */
export function isTreatedSince({ at }: Pick<MiteLevel, 'at'>, courses: Treatment[]): boolean {
  return courses.some((course) => lastDayOf(course) >= dayOf(at))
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
