import { expect, it } from 'vitest'
import type { WeatherHour } from './contract'
import { rateHours } from './rating'
import { isSunUp } from './sun'

const UTRECHT = { lat: 52.09, lon: 5.12 }
const MILD = { tempC: 20, windKmh: 8, precipProb: 5, precipMm: 0, humidityPct: 55, isDay: true }

function twoHours(first: Partial<WeatherHour>, second = first, now = '2026-06-01T14:59Z') {
  const rows = [
    { time: '2026-06-01T14:00:00.000Z', ...MILD, ...first },
    { time: '2026-06-01T15:00:00.000Z', ...MILD, ...second },
  ]
  return rateHours(rows, UTRECHT, new Date(now))
}

it.each([
  [{ tempC: 15, windKmh: 20, precipProb: 29 }, 'good', null],
  [{ tempC: 32 }, 'good', null],
  [{ tempC: 14.9 }, 'fair', 'cool'],
  [{ tempC: 12 }, 'fair', 'cool'],
  [{ tempC: 11.9 }, 'poor', 'cold'],
  [{ tempC: 33 }, 'fair', 'hot'],
  [{ tempC: 39 }, 'poor', 'veryHot'],
  [{ windKmh: 30 }, 'fair', 'breezy'],
  [{ windKmh: 31 }, 'poor', 'windy'],
  [{ precipProb: 30 }, 'fair', 'showers'],
  [{ precipProb: 60 }, 'poor', 'rain'],
  [{ isDay: false }, 'poor', 'dark'],
  [{ tempC: null }, null, 'noData'],
  [{ windKmh: null }, null, 'noData'],
  [{ precipProb: null, precipMm: null }, null, 'noData'],
  [{ precipProb: null }, 'fair', 'unknown'],
  [{ precipProb: null, precipMm: 1.2 }, 'poor', 'rain'],
  [{ precipProb: null, tempC: 5 }, 'poor', 'cold'],
])('rates %j as %s (%s)', (weather, rating, obstacle) => {
  expect(twoHours(weather)[0]).toMatchObject({ rating, obstacle })
})

it('takes the rain between 14:00 and 15:00 from the 15:00 row', () => {
  expect(twoHours({ precipProb: 0 }, { precipProb: 80 })[0]).toMatchObject({
    precipProb: 80,
    rating: 'poor',
  })
})

it('calls the hour in which the sun sets dark', () => {
  expect(twoHours({}, { isDay: false })[0]?.obstacle).toBe('dark')
})

it('leaves out an hour that is over', () => {
  expect(twoHours({}, {}, '2026-06-01T15:00Z')).toMatchObject([
    { time: '2026-06-01T15:00:00.000Z' },
  ])
})

it('works out daylight where the forecast does not say', () => {
  expect(twoHours({ isDay: null })[0]?.rating).toBe('good')
})

it.each([
  ['Utrecht on a June evening', UTRECHT, '2026-06-21T19:00Z', true],
  ['Utrecht on a December evening', UTRECHT, '2026-12-21T16:00Z', false],
  ['Nelson at its noon', { lat: -41.3, lon: 173.2 }, '2026-12-21T00:00Z', true],
  ['Tromsø at midnight in June', { lat: 69.6, lon: 19 }, '2026-06-21T23:00Z', true],
])('knows whether the sun is up in %s', (_where, place, time, isUp) => {
  expect(isSunUp(place, time)).toBe(isUp)
})
