import { addHours } from 'date-fns/addHours'
import { minBy } from 'es-toolkit/array/minBy'
import { hoursBetween, isSudden, kgBetween, type Weighing } from './weighings'

/** The most that is ever taken for a day's flow. */
const STRONGEST_FLOW_KG = 8
/** Two of the provider's longest means. */
const SPLIT_WITHIN_HOURS = 12
const SAME_TIME_WITHIN_HOURS = 12

function sameTimeOn(series: Weighing[], { at }: Weighing, daysLater: number): Weighing | undefined {
  const then = { at: addHours(at, daysLater * 24).toISOString() }
  const hoursOff = (one: Weighing): number => Math.abs(hoursBetween(then, one))
  const next = series.findIndex((one) => one.at >= then.at)
  const around = next < 0 ? series.slice(-1) : series.slice(Math.max(0, next - 1), next + 1)
  return minBy(
    around.filter((one) => hoursOff(one) < SAME_TIME_WITHIN_HOURS),
    hoursOff,
  )
}

/** A strong flow is as sudden as a super, but it is much the same on the day before or after. */
function isStep(series: Weighing[], earlier: Weighing, later: Weighing): boolean {
  if (!isSudden(earlier, later)) return false
  if (Math.abs(kgBetween(earlier, later)) >= STRONGEST_FLOW_KG) return true
  return [-1, 1].every((days) => {
    const [from, to] = [sameTimeOn(series, earlier, days), sameTimeOn(series, later, days)]
    // Across a long pause, a day's shift can find the same two readings again.
    if (!from || !to || (from.at < later.at && to.at > earlier.at)) return true
    return isSudden(earlier, { at: later.at, weightKg: later.weightKg - kgBetween(from, to) })
  })
}

/** A mean over the moment of a step lies between the two levels, and splits the step in two. */
function splitsStep(series: Weighing[], index: number): boolean {
  const [before, mean, after] = [series[index - 1], series[index], series[index + 1]]
  if (!before || !mean || !after) return false
  const liesBetween = kgBetween(before, mean) * kgBetween(mean, after) > 0
  return (
    liesBetween &&
    isStep(series, before, after) &&
    hoursBetween(before, after) <= SPLIT_WITHIN_HOURS
  )
}

/** What came or went since the reading before and is not the bees' work: a super, a harvest, a swarm. */
export function stepKgAt(series: Weighing[], index: number): number {
  const [earlier, later] = [series[index - 1], series[index]]
  if (!earlier || !later) return 0
  const isPartOfStep =
    isStep(series, earlier, later) || splitsStep(series, index - 1) || splitsStep(series, index)
  return isPartOfStep ? kgBetween(earlier, later) : 0
}
