import { z } from 'zod'
import type { DeviceProvider, Measured } from '../provider'
import { bodyOf, failed, type Answer, type Call } from './client'
import { rangesFor, type Range } from './ranges'
import { amount, id, instant, toBeepTime } from './values'

/** Probes in the brood nest come before `t`, which may hang outside. */
const THERMOMETERS = ['t_i', 't_0', 't_1', 't'] as const
const MINUTES_IN = { m: 1, h: 60, d: 24 * 60 }

const QUERY = {
  names: ['weight_kg', ...THERMOMETERS, 'h'].join(),
  timezone: 'UTC',
  // Either would mix in rows that the device never sent.
  weather: 0,
  clean_weight: 0,
}

function plausible(least: number, most: number): z.ZodType<number | null> {
  return amount.transform((value) =>
    value !== null && value >= least && value <= most ? value : null,
  )
}

const celsius = plausible(-60, 80)

const row = z.object({
  time: instant,
  // A half-made calibration puts the load cell's raw counts here.
  weight_kg: plausible(0, 500),
  t_i: celsius,
  t_0: celsius,
  t_1: celsius,
  t: celsius,
  h: plausible(0, 100),
})

const reply = z.object({
  id,
  resolution: z
    .templateLiteral([z.number(), z.enum(['m', 'h', 'd'])])
    .transform((text) => parseFloat(text) * MINUTES_IN[text.at(-1) as keyof typeof MINUTES_IN]),
  measurements: z.array(row),
})

function toReadings({ resolution, measurements }: z.output<typeof reply>): Measured[] {
  // One thermometer for all rows, so that a probe's dropout is a gap and not a fall of 20 degrees.
  const thermometer = THERMOMETERS.find((name) => measurements.some((one) => one[name] !== null))
  return measurements
    .map((one) => ({
      at: one.time,
      minutes: resolution,
      weightKg: one.weight_kg,
      tempC: one[thermometer ?? 't'],
      humidityPct: one.h,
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
  ): Promise<Measured[]> {
    const answer = await call(token, {
      url: '/sensors/measurements',
      params: { id: deviceId, start: toBeepTime(start), end: toBeepTime(end), ...QUERY },
    })
    if (hasNothing(answer)) return []
    const body = bodyOf(reply, answer)
    // BEEP falls back on the user's first device.
    if (body.id !== deviceId) failed()
    // The range's end is included, as a bucket that holds one instant.
    return toReadings(body).filter(({ at }) => Date.parse(at) >= start && Date.parse(at) < end)
  }

  return async (token, deviceId, period) => {
    const ranges = rangesFor(period, Date.now())
    return (await Promise.all(ranges.map((range) => readRange(token, deviceId, range)))).flat()
  }
}
