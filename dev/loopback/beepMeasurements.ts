import { millisecondsInDay } from 'date-fns/constants'
import { intersection, keyBy, range } from 'es-toolkit'
import type { Answered, Asked } from './service'

export interface BeepDevice {
  id: number
  measurement_interval_min?: number
  sensor_definitions: { output_abbr: string; [other: string]: unknown }[]
  /** What it sent in the bucket that begins at this time. */
  sends(time: string): Record<string, number | undefined>
  [other: string]: unknown
}

type Query = Asked['query']

/** Raw counts are not among them. */
const CHARTED = ['weight_kg', 't_i', 't_0', 't_1', 't', 'h']

/** The range's length picks the bucket. Only up to a week is the device's own interval heeded. */
function bucketMinutes(days: number, interval = 1): number {
  if (days > 90) return 1440
  if (days > 30) return 360
  if (days > 7) return 180
  if (days > 2) return Math.max(30, interval)
  return Math.max(days > 0.25 ? 10 : 1, interval)
}

interface Buckets {
  minutes: number
  /** Both ends of the range are included. */
  times: string[]
  withData(names: string[]): string[]
}

function bucketsOf(device: BeepDevice, { start, end }: Query): Buckets {
  const [from, to] = [Date.parse(`${start}Z`), Date.parse(`${end}Z`)]
  const minutes = bucketMinutes((to - from) / millisecondsInDay, device.measurement_interval_min)
  const times = range(from, to + 1, minutes * 60_000).map((time) =>
    new Date(time).toISOString().replace('.000', ''),
  )
  const hasData = (name: string): boolean =>
    times.some((time) => device.sends(time)[name] !== undefined)
  return { minutes, times, withData: (names) => names.filter(hasData) }
}

export function fieldsAvailable(device: BeepDevice, query: Query): Answered {
  const found = bucketsOf(device, query).withData([query['sensors[]'] ?? CHARTED].flat())
  if (found.length === 0) return { status: 500, json: 'influx-query-empty' }
  return { json: Object.fromEntries(found.map((abbreviation) => [abbreviation, { abbreviation }])) }
}

const RESOLUTIONS: Record<number, string> = { 180: '3h', 360: '6h', 1440: '1d' }

/** It remembers which of a device's columns had data, whatever range is asked for next. */
export function measurementsOf(): (device: BeepDevice, query: Query) => Answered {
  const remembered = new Map<number, string[]>()

  return (device, query) => {
    const { minutes, times, withData } = bucketsOf(device, query)
    const cached = Number(query.index ?? 0) < 7 ? remembered.get(device.id) : undefined
    const columns = cached ?? withData(intersection(query.names?.split(',') ?? CHARTED, CHARTED))
    if (columns.length === 0) return { status: 500, json: 'sensor-no-data-error' }
    remembered.set(device.id, columns)

    const measurements = times.map((time) => ({
      time,
      ...Object.fromEntries(columns.map((name) => [name, device.sends(time)[name] ?? null])),
    }))
    const { id, sensor_definitions: definitions } = device
    const sensorDefinitions =
      definitions.length > 0 ? keyBy(definitions, (one) => one.output_abbr) : []
    const resolution = RESOLUTIONS[minutes] ?? `${minutes}m`
    return { json: { id, resolution, measurements, sensorDefinitions } }
  }
}
