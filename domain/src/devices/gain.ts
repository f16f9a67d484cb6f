import { subDays } from 'date-fns/subDays'
import { groupBy } from 'es-toolkit/array/groupBy'
import { minBy } from 'es-toolkit/array/minBy'
import { round } from 'es-toolkit/math/round'
import type { Formats } from '../language'
import { withoutOutliers } from './outliers'
import { stepKgAt } from './steps'
import { hoursBetween, kgBetween, type Weighing } from './weighings'

export interface ScaleDay extends Weighing {
  /** The running total of the sudden steps, so that any two days give the gain between them. */
  stepsKg: number
}

export interface WeightChange {
  kg: number
  from: string
  to: string
  days: number
  /** Whether a sudden step was left out. */
  hasSteps: boolean
}

/**
 * One scale's readings, oldest first, as one a day. Each is from the time of day of the last, since
 * a hive is lighter while its foragers are out.
 */
export function scaleDays(readings: Weighing[]): ScaleDay[] {
  let stepsKg = 0
  const series = withoutOutliers(readings).map(({ at, weightKg }, index, all) => {
    stepsKg += stepKgAt(all, index)
    return { at, weightKg, stepsKg }
  })
  const last = series.at(-1)
  if (!last) return []

  return Object.entries(groupBy(series, (one) => Math.round(hoursBetween(one, last) / 24)))
    .flatMap(([daysBefore, around]) => {
      const sameTime = subDays(last.at, Number(daysBefore)).getTime()
      return minBy(around, ({ at }) => Math.abs(Date.parse(at) - sameTime)) ?? []
    })
    .reverse()
}

/** What the colony itself gained or lost over these days. Null with less than a day to go by. */
export function weightChange(days: ScaleDay[]): WeightChange | null {
  const [first, last] = [days[0], days.at(-1)]
  // The day on which the clocks go forward has 23 hours.
  if (!first || !last || hoursBetween(first, last) < 23) return null
  return {
    // Adding zero turns −0 into 0.
    kg: round(kgBetween(first, last) - (last.stepsKg - first.stepsKg), 1) + 0,
    from: first.at,
    to: last.at,
    days: Math.round(hoursBetween(first, last) / 24),
    hasSteps: days.some(({ stepsKg }) => stepsKg !== first.stepsKg),
  }
}

export function signedWeight(formats: Formats, kg: number): string {
  return (kg > 0 ? '+' : '') + formats.roughWeight(kg)
}
