import { millisecondsInHour } from 'date-fns/constants'
import type { Place, WeatherHour } from './contract'
import { isSunUp } from './sun'

export type Rating = 'good' | 'fair' | 'poor'

/** What stands in the way of opening a hive. */
const OBSTACLES = {
  dark: 'poor',
  rain: 'poor',
  cold: 'poor',
  windy: 'poor',
  veryHot: 'poor',
  noData: null,
  unknown: 'fair',
  showers: 'fair',
  cool: 'fair',
  breezy: 'fair',
  hot: 'fair',
} as const satisfies Record<string, Rating | null>

export type Obstacle = keyof typeof OBSTACLES

/** The hour that begins at `time`. Its rain is that of this hour, not of the one before. */
export interface RatedHour extends WeatherHour {
  /** Null when too little is known to tell a fine hour from a storm. */
  rating: Rating | null
  obstacle: Obstacle | null
}

function obstacleIn({ isDay, tempC, windKmh, precipProb, precipMm }: WeatherHour): Obstacle | null {
  if (!isDay) return 'dark'
  if (precipProb === null ? (precipMm ?? 0) > 0.1 : precipProb >= 60) return 'rain'
  if (tempC !== null && tempC < 12) return 'cold'
  if (windKmh !== null && windKmh > 30) return 'windy'
  if (tempC !== null && tempC > 38) return 'veryHot'
  if (tempC === null || windKmh === null || (precipProb ?? precipMm) === null) return 'noData'
  if (precipProb === null) return 'unknown'
  if (precipProb >= 30) return 'showers'
  if (tempC < 15) return 'cool'
  if (windKmh > 20) return 'breezy'
  return tempC > 32 ? 'hot' : null
}

/** Rates each hour for opening hives, and leaves out those that are over. */
export function rateHours(rows: WeatherHour[], place: Place, now: Date): RatedHour[] {
  const isLight = (row: WeatherHour): boolean => row.isDay ?? isSunUp(place, row.time)
  return rows
    .map((start, index): RatedHour => {
      const end = rows[index + 1]
      const hour = {
        ...start,
        isDay: isLight(start) && isLight(end ?? start),
        precipProb: end?.precipProb ?? null,
        precipMm: end?.precipMm ?? null,
      }
      const obstacle = obstacleIn(hour)
      return { ...hour, obstacle, rating: obstacle ? OBSTACLES[obstacle] : 'good' }
    })
    .filter(({ time }) => Date.parse(time) + millisecondsInHour > now.getTime())
}
