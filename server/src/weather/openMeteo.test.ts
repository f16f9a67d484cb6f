import { setTimeout as pause } from 'node:timers/promises'
import { hourly } from '@broodbook/dev/loopback/openMeteo'
import { startService, type Service } from '@broodbook/dev/loopback/service'
import { afterEach, beforeEach, expect, it } from 'vitest'
import { openMeteo } from './openMeteo'
import { forecastSourceFrom } from './settings'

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
    'canceled',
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
