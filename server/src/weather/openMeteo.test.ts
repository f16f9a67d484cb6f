import { setTimeout as pause } from 'node:timers/promises'
import { hourly, likeOpenMeteo } from '@broodbook/dev/loopback/openMeteo'
import { startService, type Service } from '@broodbook/dev/loopback/service'
import { afterEach, beforeEach, expect, it } from 'vitest'
import { openMeteo } from './openMeteo'
import { addressFor, forecastSourceFrom } from './settings'

const UTRECHT = { lat: 52.09, lon: 5.12 }

let source: Service
beforeEach(async () => {
  source = await startService(() => hourly(2))
})
afterEach(() => source.stop())

const fetchHours = () => openMeteo(source).hoursAt(UTRECHT)

it('has no default address', () => {
  expect(forecastSourceFrom({})).toBeNull()
})

it('asks for one place from the current hour, in Unix time, and names no model', async () => {
  await fetchHours()

  expect(source.asked[0]).toMatchObject({
    path: '/v1/forecast',
    query: { latitude: '52.09', longitude: '5.12', forecast_hours: '192', timeformat: 'unixtime' },
  })
  expect(source.asked[0]?.query.models).toBeUndefined()
  expect(source.asked[0]?.headers['x-api-key']).toBeUndefined()
})

it('sends a key in a header, where no log of addresses has it', async () => {
  await openMeteo({ url: source.url, key: 'paid-key' }).hoursAt(UTRECHT)

  expect(source.asked[0]?.headers['x-api-key']).toBe('paid-key')
  expect(JSON.stringify(source.asked[0]?.query)).not.toContain('paid-key')
})

it('turns parallel arrays into rows, and adds no offset to their seconds', async () => {
  source.answer = () => hourly(1, { time: [1780304400], temperature_2m: [17.4], is_day: [0] })

  expect(await fetchHours()).toEqual([
    {
      time: '2026-06-01T09:00:00.000Z',
      tempC: 17.4,
      windKmh: 9.7,
      precipProb: 5,
      precipMm: 0,
      humidityPct: 68,
      isDay: false,
    },
  ])
})

it('keeps a null or a missing variable unknown', async () => {
  source.answer = () => hourly(1, { precipitation_probability: [null], is_day: undefined })

  expect(await fetchHours()).toMatchObject([{ precipProb: null, isDay: null }])
})

function fetchFromModels(WEATHER_MODELS: string) {
  source.answer = likeOpenMeteo({
    icon_d2: { temperature_2m: 16, wind_speed_10m: 70, precipitation: 9 },
    gfs_seamless: { temperature_2m: 18, wind_speed_10m: 50, precipitation_probability: 95 },
    jma_msm: {},
  })
  return forecastSourceFrom({ WEATHER_URL: source.url, WEATHER_MODELS })?.hoursAt(UTRECHT)
}

it('sees a storm in two models’ columns, and takes each value from the first that has it', async () => {
  const hours = await fetchFromModels('icon_d2, gfs_seamless')

  expect(hours?.[0]).toMatchObject({ tempC: 16, windKmh: 70, precipMm: 9, precipProb: 95 })
})

it('reads the plain columns of a single model', async () => {
  expect((await fetchFromModels('icon_d2'))?.[0]).toMatchObject({ windKmh: 70, precipProb: null })
})

it('takes a reply of nothing but nulls for a failure', async () => {
  await expect(fetchFromModels('jma_msm')).rejects.toThrow('check WEATHER_MODELS')
})

it.each([
  ['https://api.open-meteo.com', 'paid-key', 'https://customer-api.open-meteo.com'],
  ['https://api.open-meteo.com', undefined, 'https://api.open-meteo.com'],
  ['https://weather.example', 'paid-key', 'https://weather.example'],
])('for %s with the key %s, calls %s', (url, key, called) => {
  expect(addressFor(url, key)).toBe(called)
})

it('names the host that a key is redirected to, without the coordinates', async () => {
  source.answer = likeOpenMeteo()

  await expect(openMeteo({ url: source.url, key: 'paid-key' }).hoursAt(UTRECHT)).rejects.toThrow(
    /303: set WEATHER_URL to http:\/\/customer-api\.localhost, where it redirects$/,
  )
})

it('gives the source’s reason for a refusal', async () => {
  const reason = 'The supplied API key is invalid.'
  source.answer = () => ({ status: 400, json: { error: true, reason } })

  await expect(fetchHours()).rejects.toThrow(reason)
})

it('refuses arrays of different lengths', async () => {
  source.answer = () => hourly(2, { wind_speed_10m: [9.7] })

  await expect(fetchHours()).rejects.toThrow()
})

it('takes a 200 that breaks off for a failure', async () => {
  source.answer = () => ({ text: '{"hourly":{"time":[17803Unexpected error while streaming' })

  await expect(fetchHours()).rejects.toThrow()
})

it('gives up on a source that does not answer', async () => {
  source.answer = () => new Promise(() => undefined)

  await expect(openMeteo({ url: source.url, timeoutMs: 50 }).hoursAt(UTRECHT)).rejects.toThrow(
    'no answer in time',
  )
})

it('calls no more until Retry-After has passed', async () => {
  source.answer = () => ({ status: 429, headers: { 'retry-after': '60' }, json: { error: true } })
  const adapter = openMeteo(source)

  await expect(adapter.hoursAt(UTRECHT)).rejects.toThrow('429')
  await expect(adapter.hoursAt(UTRECHT)).rejects.toThrow('pause')
  expect(source.asked).toHaveLength(1)
})

it('makes one call at a time', async () => {
  const order: string[] = []
  source.answer = async ({ query }) => {
    order.push(`begin ${query.latitude}`)
    await pause(20)
    order.push(`end ${query.latitude}`)
    return hourly(2)
  }
  const adapter = openMeteo(source)

  await Promise.all([1, 2].map((lat) => adapter.hoursAt({ lat, lon: 0 })))

  expect(order).toEqual(['begin 1', 'end 1', 'begin 2', 'end 2'])
})
