import { range } from 'es-toolkit'
import { expect, it } from 'vitest'
import { weatherHour, type WeatherHour } from './contract'
import { bestDay, outlook } from './outlook'
import { rateHours } from './rating'

/** Hours count from midnight on Monday 1 June, where the test runs. */
const at = (hour: number) => new Date(2026, 5, 1, hour).toISOString()

function daysWith(weather: (hour: number) => Partial<WeatherHour>, { now = 0, length = 192 } = {}) {
  const rows = range(length).map((hour) => {
    const mild = { tempC: 20, windKmh: 8, precipProb: 0, isDay: hour % 24 >= 6 && hour % 24 <= 20 }
    return weatherHour.parse({ time: at(hour), ...mild, ...weather(hour) })
  })
  const time = new Date(at(now))
  return outlook(rateHours(rows, { lat: 0, lon: 0 }, time), time)
}

it('names the longest run of good hours', () => {
  const [monday] = daysWith((hour) => ({ tempC: [9, 11, 12, 13, 14, 15].includes(hour) ? 21 : 14 }))

  expect(monday).toEqual({
    day: '2026-06-01',
    rating: 'good',
    window: { from: at(11), until: at(16) },
    obstacle: null,
    temperatures: { lowC: 14, highC: 21 },
  })
})

it('falls back on a fair window, and says why it is only fair', () => {
  const [monday] = daysWith((hour) => ({ tempC: hour === 14 ? 13 : 8 }))

  expect(monday).toMatchObject({ rating: 'fair', window: { from: at(14) }, obstacle: 'cool' })
})

it('blames what spoils most of the daylight when there is no window', () => {
  const [monday] = daysWith((hour) => (hour < 12 ? { tempC: 8 } : { windKmh: 40 }))

  expect(monday).toMatchObject({ rating: 'poor', window: null, obstacle: 'windy' })
})

it('gives neither a rating nor a window to a day with no data', () => {
  const [monday] = daysWith(() => ({ tempC: null, windKmh: null, precipProb: null }))

  expect(monday).toMatchObject({ rating: null, window: null, obstacle: 'noData' })
})

it('offers no window once the day’s light has gone', () => {
  expect(daysWith(() => ({}), { now: 21 })[0]).toMatchObject({ window: null, obstacle: 'dark' })
})

it('begins with today where the current hour began yesterday, as in India', () => {
  const rows = range(-1, 48).map((hour) =>
    weatherHour.parse({ time: new Date(2026, 5, 1, hour, 30).toISOString() }),
  )
  const now = new Date(2026, 5, 1, 0, 15)

  expect(outlook(rateHours(rows, { lat: 0, lon: 0 }, now), now)[0]?.day).toBe('2026-06-01')
})

it('runs from Monday to Sunday', () => {
  expect(daysWith(() => ({})).at(-1)?.day).toBe('2026-06-07')
})

it('gives no verdict on a day that the forecast only begins', () => {
  expect(daysWith(() => ({}), { length: 75 })).toHaveLength(3)
})

it('prefers a good Saturday to a fair Tuesday', () => {
  const days = daysWith((hour) => ({ tempC: hour >= 5 * 24 ? 20 : 13 }))

  expect(bestDay(days)?.day).toBe('2026-06-06')
})
