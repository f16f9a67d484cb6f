import { dayOf } from '../dates'
import { lastDayOf, type Treatment } from '../treatments/withdrawal'
import type { MiteLevel } from './levels'
import { hasWorkedBy, isRecent, stillHolds } from './standing'

/** Whether a treatment worked. Where both counts are there, they are of one type. */
export interface Outcome {
  before: MiteLevel | null
  /** Null until the colony has been counted again. */
  after: MiteLevel | null
}

/**
 * Compares like with like: two washes, or two natural drops. A count is left out if another
 * treatment lies between it and this one, or if it is too far off to say much.
 */
export function outcomeOf(course: Treatment, levels: MiteLevel[], all: Treatment[]): Outcome {
  const [firstDay, lastDay] = [dayOf(course.at), lastDayOf(course)]
  const natural = levels.filter(({ treated }) => treated === null)

  const earlier = natural.filter(({ at }) => {
    const isBetween = (other: Treatment): boolean =>
      dayOf(other.at) < firstDay && !hasWorkedBy(other, dayOf(at))
    return dayOf(at) <= firstDay && stillHolds(at, firstDay) && !all.some(isBetween)
  })
  const later = natural.filter(({ at }) => {
    const isBetween = (other: Treatment): boolean =>
      lastDayOf(other) > lastDay && dayOf(other.at) < dayOf(at)
    const isInTime = hasWorkedBy(course, dayOf(at)) && isRecent(course, dayOf(at))
    return isInTime && !all.some(isBetween)
  })

  const likeOf = (level: MiteLevel): MiteLevel | undefined =>
    earlier.filter(({ type }) => type === level.type).at(-1)
  const after = later.find(likeOf) ?? later[0] ?? null
  return { before: (after ? likeOf(after) : earlier.at(-1)) ?? null, after }
}
