import { compact, inRange } from 'es-toolkit'
import { z } from 'zod'
import { ProviderFailed, type DeviceProvider, type Measured } from '../provider'
import { bodyOf, type Answer, type Call } from './client'
import { rangesFor, type Range } from './ranges'
import { AIR_SENSOR, chooseThermometer, THERMOMETERS } from './thermometers'
import { amount, id, instant, toBeepTime } from './values'

const MINUTES_IN = { m: 1, h: 60, d: 24 * 60 }

const QUERY = {
  names: ['weight_kg', ...THERMOMETERS, 'h'].join(),
  timezone: 'UTC',
  // Either would mix in rows that the device never sent.
  weather: 0,
  clean_weight: 0,
  // Below 7, BEEP gives only the columns that had data in the first range asked for this hour.
  index: 7,
}

const row = z.object({ time: instant }).catchall(amount)

const reply = z.object({
  id,
  resolution: z
    .templateLiteral([z.number(), z.enum(['m', 'h', 'd'])])
    .transform((text) => parseFloat(text) * MINUTES_IN[text.at(-1) as keyof typeof MINUTES_IN]),
  measurements: z.array(row),
  // With none, it is an empty array.
  sensorDefinitions: z
    .record(z.string(), z.object({ inside: z.boolean().nullable().catch(null) }))
    .catch({}),
})

type Row = z.output<typeof row>
type Reply = z.output<typeof reply>

function within(least: number, most: number, value: number | null = null): number | null {
  return value !== null && value >= least && value <= most ? value : null
}

function celsiusIn(one: Row, thermometer: string | null): number | null {
  return thermometer ? within(-60, 80, one[thermometer]) : null
}

/** A half-made calibration gives the load cell's raw counts. An empty scale drifts below zero. */
function kilogramsIn(one: Row): number | null {
  const kg = within(-50, 500, one.weight_kg)
  return kg === null ? null : Math.max(0, kg)
}

function toReadings(
  { resolution, measurements, sensorDefinitions: places }: Reply,
  thermometer: string | null,
): Measured[] {
  const isAirOutside = (places.h?.inside ?? places[AIR_SENSOR]?.inside) === false
  return measurements
    .map((one) => ({
      at: one.time,
      minutes: resolution,
      weightKg: kilogramsIn(one),
      tempC: celsiusIn(one, thermometer),
      humidityPct: isAirOutside ? null : within(0, 100, one.h),
    }))
    .filter(({ weightKg, tempC, humidityPct }) => (weightKg ?? tempC ?? humidityPct) !== null)
}

/** An empty range is a 500, and a device that was deleted is a 404. */
function hasNothing({ status, data }: Answer): boolean {
  return status === 404 || data === 'sensor-no-data-error' || data === 'sensor-none-error'
}

export function beepReadings(call: Call): DeviceProvider['readings'] {
  async function readRange(
    token: string,
    deviceId: string,
    { start, end }: Range,
  ): Promise<Reply | null> {
    const answer = await call(token, {
      url: '/sensors/measurements',
      params: { id: deviceId, start: toBeepTime(start), end: toBeepTime(end), ...QUERY },
    })
    if (hasNothing(answer)) return null
    const body = bodyOf(reply, answer)
    // BEEP falls back on the user's first device.
    if (body.id !== deviceId) throw new ProviderFailed('BEEP answered for another device')
    // The range's end is included, as a bucket that holds one instant.
    const measurements = body.measurements.filter(({ time }) =>
      inRange(Date.parse(time), start, end),
    )
    return { ...body, measurements }
  }

  return async (token, source, period) => {
    const ranges = rangesFor(period, Date.now())
    const replies = compact(
      await Promise.all(ranges.map((range) => readRange(token, source.externalId, range))),
    )
    const rows = replies.flatMap(({ measurements }) => measurements)
    const thermometer = chooseThermometer({
      places: replies[0]?.sensorDefinitions ?? {},
      withData: THERMOMETERS.filter((name) => rows.some((one) => celsiusIn(one, name) !== null)),
      lastUsed: source.thermometer,
    })
    return { readings: replies.flatMap((one) => toReadings(one, thermometer)), thermometer }
  }
}
