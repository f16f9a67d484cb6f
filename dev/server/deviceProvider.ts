import type { DeviceProvider, FoundDevice, Measured } from '@broodbook/server/devices/provider'
import { rangesFor } from '@broodbook/server/devices/beep/ranges'
import { addHours, startOfToday } from 'date-fns'
import { millisecondsInDay } from 'date-fns/constants'
import { clamp, range, round, sumBy } from 'es-toolkit'

const ELEVEN = 11 / 24

/** Days count from the midnight before the account was linked, as the demo journal's do. */
const GAINS = [
  { from: -90, until: -27, kg: 8.4 },
  { from: -27, until: -14, kg: 3.8 },
  { from: -14 + ELEVEN, until: -13.52, kg: -8.5 }, // The harvest.
  { from: -14, until: -7, kg: 3.8 },
  { from: -7, until: 9, kg: 8.2 },
  { from: -5 + ELEVEN, until: -4.52, kg: 4.2 }, // A super put on.
]

/** From 0 at three in the morning to 1 at three in the afternoon. */
function warmth(day: number): number {
  return (1 + Math.cos((day - 15 / 24) * 2 * Math.PI)) / 2
}

function drift(day: number): number {
  return (Math.sin(day * 0.11) * 2 + Math.sin(day * 0.47)) / 3
}

function weightInFlow(day: number): number {
  const gained = sumBy(
    GAINS,
    ({ from, until, kg }) => kg * clamp((day - from) / (until - from), 0, 1),
  )
  const foragersOut = 0.4 * warmth(day + 0.1) ** 2
  return round(27.3 + gained - foragersOut, 2)
}

const CALIBRATED = -5
const SWARMED = -1 + 13 / 24

function weightWithSwarm(day: number): number {
  const kg = 43.5 + day * 0.2 - 0.3 * warmth(day) ** 2 - (day > SWARMED ? 2.2 : 0)
  return round(day > CALIBRATED ? kg : kg * 0.95, 2)
}

interface DemoDevice extends Pick<FoundDevice, 'externalId' | 'name' | 'kind' | 'calibration'> {
  calibratedOnDay?: number
  /** Null while its battery is flat. */
  measure(day: number): Partial<Measured> | null
}

const DEVICES: DemoDevice[] = [
  {
    externalId: '1',
    name: 'Scale by the gate',
    kind: 'scale',
    calibration: 'calibrated',
    measure: (day) => (day > -2.3 && day < -1.7 ? null : { weightKg: weightInFlow(day) }),
  },
  {
    externalId: '2',
    name: 'New scale',
    kind: 'scale',
    calibration: 'needed',
    measure: (day) => (day < -11 ? null : { weightKg: round(weightInFlow(day) * 1.4, 2) }),
  },
  {
    externalId: '3',
    name: 'Brood nest sensor',
    kind: 'climate',
    calibration: 'unknown',
    measure: (day) => ({
      tempC: round(34.6 + warmth(day) * 0.3 + drift(day) * 0.5, 2),
      humidityPct: round(61 - warmth(day) * 4 + drift(day + 9) * 5, 1),
    }),
  },
  {
    externalId: '4',
    name: 'Scale by the hedge',
    kind: 'scale',
    calibration: 'calibrated',
    calibratedOnDay: CALIBRATED,
    measure: (day) => (day < -20 ? null : { weightKg: weightWithSwarm(day) }),
  },
]

/** Takes any e-mail and password. Its token is the day of linking, so the story outlasts a restart. */
export const demoDeviceProvider: DeviceProvider = {
  signIn: async () => startOfToday().toISOString(),
  devices: async (linkedOn) =>
    DEVICES.map(({ measure, calibratedOnDay, ...device }) => ({
      ...device,
      calibratedAt: calibratedOnDay ? addHours(linkedOn, calibratedOnDay * 24).toISOString() : null,
      intervalMinutes: 15,
      lastReadingAt: new Date(Date.now() - 240_000).toISOString(),
    })),
  async readings(linkedOn, { externalId, thermometer }, period) {
    const device = DEVICES.find((one) => one.externalId === externalId)
    const readings = rangesFor(period, Date.now()).flatMap(({ start, end }) => {
      // Like BEEP, it gives longer means for a longer range.
      const minutes = end - start > 7 * millisecondsInDay ? 360 : 30
      return range(start, Math.min(end, Date.now()), minutes * 60_000).flatMap((time) => {
        const values = device?.measure((time - Date.parse(linkedOn)) / millisecondsInDay)
        const at = new Date(time).toISOString()
        return values
          ? { at, minutes, weightKg: null, tempC: null, humidityPct: null, ...values }
          : []
      })
    })
    return { readings, thermometer }
  },
}
