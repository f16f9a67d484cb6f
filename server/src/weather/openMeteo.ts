import { setTimeout as pause } from 'node:timers/promises'
import type { Place, WeatherHour } from '@broodbook/domain/weather'
import axios from 'axios'
import pLimit from 'p-limit'
import { z } from 'zod'
import type { ForecastSource } from './forecastSource'

/** The free host takes one call at a time from an address, and under 600 a minute. */
const BETWEEN_CALLS_MS = 100

const QUERY = {
  hourly:
    'temperature_2m,wind_speed_10m,precipitation_probability,precipitation,relative_humidity_2m,is_day',
  forecast_hours: 8 * 24,
  timeformat: 'unixtime',
  timezone: 'GMT',
  temperature_unit: 'celsius',
  wind_speed_unit: 'kmh',
}

const column = z.array(z.number().nullable()).optional()

const reply = z.object({
  hourly: z
    .object({
      time: z.array(z.number()),
      temperature_2m: column,
      wind_speed_10m: column,
      precipitation_probability: column,
      precipitation: column,
      relative_humidity_2m: column,
      is_day: column,
    })
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
})

function toRows({ hourly }: z.output<typeof reply>): WeatherHour[] {
  return hourly.time.map((seconds, row) => {
    const isDay = hourly.is_day?.[row] ?? null
    return {
      time: new Date(seconds * 1000).toISOString(),
      tempC: hourly.temperature_2m?.[row] ?? null,
      windKmh: hourly.wind_speed_10m?.[row] ?? null,
      precipProb: hourly.precipitation_probability?.[row] ?? null,
      precipMm: hourly.precipitation?.[row] ?? null,
      humidityPct: hourly.relative_humidity_2m?.[row] ?? null,
      isDay: isDay === null ? null : isDay === 1,
    }
  })
}

export interface OpenMeteoOptions {
  url: string
  key?: string
  models?: string
  /** Includes the wait in the queue. A self-hosted server takes seconds for a new place. */
  timeoutMs?: number
}

export function openMeteo({
  url,
  key,
  models,
  timeoutMs = 15_000,
}: OpenMeteoOptions): ForecastSource {
  const inTurn = pLimit(1)
  let restingUntil = 0

  async function call({ lat, lon }: Place, signal: AbortSignal): Promise<WeatherHour[]> {
    if (Date.now() < restingUntil) throw new Error('Open-Meteo has asked for a pause')
    const { status, headers, data } = await axios.get<unknown>(`${url}/v1/forecast`, {
      params: { latitude: lat, longitude: lon, ...QUERY, models },
      headers: { 'X-Api-Key': key },
      maxRedirects: 0,
      validateStatus: null,
      signal,
    })
    if (status === 429) restingUntil = Date.now() + (Number(headers['retry-after']) || 1) * 1000
    if (status !== 200) throw new Error(`Open-Meteo answered ${status}`)
    return toRows(reply.parse(data))
  }

  return {
    hoursAt(place) {
      const hours = inTurn(call, place, AbortSignal.timeout(timeoutMs))
      void inTurn(() => pause(BETWEEN_CALLS_MS))
      return hours
    },
  }
}
