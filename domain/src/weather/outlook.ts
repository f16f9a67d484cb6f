import { addHours } from 'date-fns/addHours'
import { groupBy } from 'es-toolkit/array/groupBy'
import { maxBy } from 'es-toolkit/array/maxBy'
import { takeWhile } from 'es-toolkit/array/takeWhile'
import { dayOf } from '../dates'
import type { Obstacle, RatedHour, Rating } from './rating'

const OUTLOOK_DAYS = 7

export interface DayOutlook {
  day: string
  /** That of its best hour. Null with no window and mostly no data. */
  rating: Rating | null
  /** The longest run of its best hours, unless they are poor. */
  window: { from: string; until: string } | null
  /** Why the window is only fair, or why there is none. */
  obstacle: Obstacle | null
  temperatures: { lowC: number; highC: number } | null
}

/** Up to seven days where the phone is. A day that the forecast only begins has no verdict. */
export function outlook(hours: RatedHour[], now: Date): DayOutlook[] {
  return Object.entries(groupBy(hours, ({ time }) => dayOf(time)))
    .filter(
      ([day, its]) => day >= dayOf(now) && its.some(({ time }) => dayOf(addHours(time, 1)) > day),
    )
    .slice(0, OUTLOOK_DAYS)
    .map(([day, its]) => ({ day, ...verdictOn(its), temperatures: temperaturesOf(its) }))
}

/** The first good day, or failing that the first fair one. */
export function bestDay(days: DayOutlook[]): DayOutlook | undefined {
  return days.find(({ rating }) => rating === 'good') ?? days.find(({ window }) => window)
}

function verdictOn(hours: RatedHour[]): Pick<DayOutlook, 'rating' | 'window' | 'obstacle'> {
  const rating = hours.some((hour) => hour.rating === 'good') ? 'good' : 'fair'
  const run = longest(
    hours.map((_hour, index) => takeWhile(hours.slice(index), (hour) => hour.rating === rating)),
  )
  const from = run[0]?.time
  if (!from) {
    const daylight = hours.filter(({ isDay }) => isDay)
    const obstacle = mainObstacle(daylight) ?? 'dark'
    return { rating: obstacle === 'noData' ? null : 'poor', window: null, obstacle }
  }
  const until = addHours(from, run.length).toISOString()
  return { rating, window: { from, until }, obstacle: mainObstacle(run) }
}

function mainObstacle(hours: RatedHour[]): Obstacle | null {
  const alike = Object.values(groupBy(hours, ({ obstacle }) => String(obstacle)))
  return longest(alike)[0]?.obstacle ?? null
}

function longest(lists: RatedHour[][]): RatedHour[] {
  return maxBy(lists, ({ length }) => length) ?? []
}

function temperaturesOf(hours: RatedHour[]): DayOutlook['temperatures'] {
  const known = hours.flatMap(({ tempC }) => tempC ?? [])
  return known.length > 0 ? { lowC: Math.min(...known), highC: Math.max(...known) } : null
}
