import { millisecondsInDay } from 'date-fns/constants'
import type { Place } from './contract'

const TURN = 2 * Math.PI
const DEGREE = TURN / 360
const EARTH_TILT = 23.44 * DEGREE
const DAYS_PER_YEAR = 365.2422
const SOLSTICE_TO_NEW_YEAR_DAYS = 10

/** For a forecast that does not say. It can be half an hour out, which an hourly rating can bear. */
export function isSunUp({ lat, lon }: Place, time: string): boolean {
  const days = Date.parse(time) / millisecondsInDay
  const declination =
    -EARTH_TILT * Math.cos((TURN * (days + SOLSTICE_TO_NEW_YEAR_DAYS)) / DAYS_PER_YEAR)
  const pastNoon = TURN * (days - 0.5) + lon * DEGREE
  return Math.cos(pastNoon) > -Math.tan(lat * DEGREE) * Math.tan(declination)
}
