import { BEEP_TOKEN, beepWith, likeBeep } from '@broodbook/dev/loopback/beep'
import { startService, type Answered } from '@broodbook/dev/loopback/service'
import { countBy } from 'es-toolkit'
import { afterAll, expect, it } from 'vitest'
import { beep } from '.'

const MORNING = { from: '2026-05-25T06:10:00.000Z', to: '2026-05-25T09:45:00.000Z' }

const service = await startService(likeBeep())
afterAll(service.stop)

function fetchReadings(period = MORNING, thermometer: string | null = null) {
  return beep(service.url).readings(BEEP_TOKEN, { externalId: '17', thermometer }, period)
}

async function readingsFrom(measurements?: Answered, period = MORNING) {
  service.answer = likeBeep(measurements && { measurements })
  return (await fetchReadings(period)).readings
}

function rows(...values: object[]): Answered {
  const measurements = values.map((one, hour) => ({ time: `2026-05-25T0${hour}:00:00Z`, ...one }))
  return { json: { id: 17, resolution: '30m', measurements, sensorDefinitions: [] } }
}

it('asks for whole UTC days of one device, with nothing merged in', async () => {
  await readingsFrom()

  expect(service.asked.at(-1)?.query).toMatchObject({
    id: '17',
    start: '2026-05-23 00:00:00',
    end: '2026-05-26 00:00:00',
    timezone: 'UTC',
    weather: '0',
    clean_weight: '0',
  })
})

it('gets half hours for the last week and six hours before it, with no time twice', async () => {
  const readings = await readingsFrom(undefined, { ...MORNING, from: '2026-02-24T09:45:00.000Z' })

  expect(countBy(readings, ({ minutes }) => minutes)).toEqual({ 30: 7 * 48, 360: 84 * 4 })
})

it('drops the rows of nulls that stand for empty buckets', async () => {
  const readings = await readingsFrom(
    rows({ weight_kg: 41.283333, t_i: 34.6 }, { weight_kg: null, t_i: null }),
  )

  expect(readings).toEqual([
    {
      at: '2026-05-25T00:00:00.000Z',
      minutes: 30,
      weightKg: 41.283333,
      tempC: 34.6,
      humidityPct: null,
    },
  ])
})

it('keeps a reading of zero', async () => {
  expect(await readingsFrom(rows({ t: 0 }))).toMatchObject([{ tempC: 0 }])
})

it('takes numbers sent as strings', async () => {
  expect(await readingsFrom(rows({ weight_kg: '41.3', h: '58' }))).toMatchObject([
    { weightKg: 41.3, humidityPct: 58 },
  ])
})

it('drops raw counts that pose as kilograms', async () => {
  expect(await readingsFrom(rows({ weight_kg: 959_500, t_i: 34.6 }))).toMatchObject([
    { weightKg: null, tempC: 34.6 },
  ])
})

it('keeps to the inside probe, even in a row that has only the outside sensor', async () => {
  const readings = await readingsFrom(rows({ t_0: 34.6, t: 12, h: 58 }, { t: 12, h: 58 }))

  expect(readings.map(({ tempC }) => tempC)).toEqual([34.6, null])
})

it('gets the history’s weights after a poll that had none', async () => {
  service.answer = beepWith({
    sends: (time) => ({ t_i: 34.6, weight_kg: time < '2026-05-20' ? 41 : undefined }),
  })
  await fetchReadings()

  const { readings } = await fetchReadings({ ...MORNING, from: '2026-05-19T00:00:00.000Z' })

  expect(readings[0]).toMatchObject({ at: '2026-05-19T00:00:00.000Z', weightKg: 41 })
})

it('reads an empty scale that has drifted below zero as zero', async () => {
  expect(await readingsFrom(rows({ weight_kg: -0.3 }))).toMatchObject([{ weightKg: 0 }])
})

it.each([
  [{ t_0: false }, null, { tempC: 34.6, humidityPct: 80 }],
  [{ t_1: true }, 't_0', { tempC: 34.6, humidityPct: 80 }],
  [{ t_0: false, t_1: false, t: false }, 't_0', { tempC: null, humidityPct: null }],
  [{}, 't_1', { tempC: 34.6 }],
  [{}, 't_i', { tempC: null }],
  [{ t_0: false }, 't', { tempC: 34.6 }],
])('with sensors inside %j, and %s used last, reads %j', async (places, lastUsed, expected) => {
  service.answer = beepWith({
    sensor_definitions: Object.entries(places).map(([output_abbr, inside]) => ({
      output_abbr,
      inside,
    })),
    sends: () => ({ weight_kg: 41, t_0: 11, t_1: 34.6, t: 12, h: 80 }),
  })

  expect((await fetchReadings(MORNING, lastUsed)).readings[0]).toMatchObject(expected)
})

it.each<Answered>([
  { status: 500, json: 'sensor-no-data-error' },
  { status: 500, json: 'sensor-none-error' },
  { status: 404, json: { message: 'No query results' } },
])('reads $status $json as nothing new', async (answer) => {
  expect(await readingsFrom(answer)).toEqual([])
})

it.each<[string, Answered]>([
  ['a 200 that holds errors', { json: { errors: { id: ['The selected id is invalid.'] } } }],
  ['another device’s readings', { json: { id: 3, resolution: '30m', measurements: [] } }],
  ['any other 500', { status: 500, json: { message: 'Server Error' } }],
])('fails on %s', async (_what, answer) => {
  await expect(readingsFrom(answer)).rejects.toMatchObject({ code: 'upstream_failed' })
})
