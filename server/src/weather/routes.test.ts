import { hourly } from '@broodbook/dev/loopback/openMeteo'
import { startService } from '@broodbook/dev/loopback/service'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { addHours } from 'date-fns'
import { afterAll, afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest'
import { openMeteo } from './openMeteo'

const logged: string[] = []
const source = await startService(() => hourly())
const server = await startServer({
  forecastSource: openMeteo(source),
  log: { write: (line) => logged.push(line) },
})
const { http } = await newKeeper(server)
const THIS_HOUR = new Date(new Date().setUTCMinutes(0, 0, 0))

beforeEach(() => {
  vi.setSystemTime(addHours(THIS_HOUR, 0.5))
  source.asked = []
  source.answer = () => hourly()
})
afterEach(() => vi.useRealTimers())
afterAll(() => Promise.all([server.stop(), source.stop()]))

/** Each test has a latitude of its own, since the server keeps what it has fetched. */
const weatherAt = (lat: number | string, lon = 5.12) =>
  http.get('/weather', { params: { lat, lon } })

it('answers 72 rows from the current hour, and the rest apart', async () => {
  const { data } = await weatherAt(0)

  expect(data.hours).toHaveLength(72)
  expect(data.hours[0].time).toBe(THIS_HOUR.toISOString())
  expect(data.laterHours).toHaveLength(120)
})

it('works with a source that gives only 72 hours', async () => {
  source.answer = () => hourly(72, { is_day: undefined, precipitation: undefined })

  const { data } = await weatherAt(1)

  expect(data.hours[71].tempC).toBe(71)
  expect(data.laterHours).toEqual([])
})

it('asks once for neighbours, with rounded coordinates', async () => {
  await Promise.all([weatherAt(52.0912, 5.1234), weatherAt(52.0888, 5.1199)])
  await weatherAt(52.09)

  expect(source.asked).toMatchObject([{ query: { latitude: '52.09', longitude: '5.12' } }])
})

it('asks again in the next hour', async () => {
  await weatherAt(2)
  vi.setSystemTime(addHours(THIS_HOUR, 1))

  expect((await weatherAt(2)).data.fetchedAt).toBe(addHours(THIS_HOUR, 1).toISOString())
})

it('serves the older forecast without its past hours while the source fails', async () => {
  await weatherAt(3)
  source.answer = () => ({ text: 'Unexpected error while streaming' })
  vi.setSystemTime(addHours(THIS_HOUR, 5))

  const { data } = await weatherAt(3)

  expect(data.fetchedAt).toBe(addHours(THIS_HOUR, 0.5).toISOString())
  expect(data.hours).toHaveLength(72)
  expect(data.hours[0].tempC).toBe(5)
})

it('serves no forecast that is over a day old', async () => {
  await weatherAt(4)
  source.answer = () => ({ status: 503 })
  vi.setSystemTime(addHours(THIS_HOUR, 25))

  expect((await weatherAt(4)).status).toBe(502)
})

it.each([400, 401, 403, 500, 503])('answers 502 to the source’s %i', async (status) => {
  source.answer = () => ({ status, json: { error: true, reason: 'No' } })

  expect(await weatherAt(5)).toMatchObject({ status: 502, data: { code: 'upstream_failed' } })
})

it('logs a failure without the coordinates', async () => {
  source.answer = () => ({ status: 400, json: { error: true, reason: 'No data for -41.32' } })

  await weatherAt(-41.32)

  expect(logged.join()).toContain('Open-Meteo answered 400')
  expect(logged.join()).not.toContain('-41.32')
})

it.each(['', '90.1', '52,09', 'north'])('refuses the latitude “%s”', async (lat) => {
  const { status, data } = await weatherAt(lat)

  expect([status, Object.keys(data.fields)]).toEqual([422, ['lat']])
})

it('answers 503 when no source is set up', async () => {
  const bare = await startServer({ forecastSource: null })
  onTestFinished(bare.stop)

  const reply = await (await newKeeper(bare)).http.get('/weather?lat=1&lon=1')

  expect(reply).toMatchObject({ status: 503, data: { code: 'not_configured' } })
})
