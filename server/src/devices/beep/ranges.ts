import type { Period } from '@broodbook/domain/devices'
import { millisecondsInDay } from 'date-fns/constants'
import { clamp } from 'es-toolkit'

/** A range's length picks BEEP's bucket: half an hour for a week, and six hours for 90 days. */
const RANGE_DAYS = [7, 90, 90, 90, 90]
/** Anything shorter would come in buckets of ten minutes or one. */
const FEWEST_DAYS = 3

export interface Range {
  start: number
  end: number
}

/**
 * The ranges to ask for, newest first, for up to a year of a period. They are whole UTC days, so
 * that none cuts a bucket in two.
 */
export function rangesFor({ from, to }: Period, now: number): Range[] {
  const firstDay = Math.floor(Date.parse(from) / millisecondsInDay)
  let endDay = Math.floor(Math.min(Date.parse(to), now) / millisecondsInDay) + 1
  const ranges: Range[] = []
  for (const mostDays of RANGE_DAYS) {
    if (endDay <= firstDay) break
    const startDay = endDay - clamp(endDay - firstDay, FEWEST_DAYS, mostDays)
    ranges.push({ start: startDay * millisecondsInDay, end: endDay * millisecondsInDay })
    endDay = startDay
  }
  return ranges
}
