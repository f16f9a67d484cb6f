import { setTimeout as pause } from 'node:timers/promises'
import type { Place, WeatherHour } from '@broodbook/domain/weather'
import axios, { type AxiosError, type AxiosResponse } from 'axios'
import { isNotNil } from 'es-toolkit'
import pLimit from 'p-limit'
import { z } from 'zod'
import { whyUnanswered } from '../http/whyUnanswered'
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

const reply = z.object({
  hourly: z
    .object({ time: z.array(z.number()) })
    .catchall(z.array(z.number().nullable()))
    .refine((hourly) => Object.values(hourly).every(({ length }) => length === hourly.time.length)),
})

const refusal = z.object({ reason: z.string() })

/** Several models each have their own columns. The first model that knows a value gives it. */
function toRows({ hourly }: z.output<typeof reply>, models: string[]): WeatherHour[] {
  return hourly.time.map((seconds, row) => {
    function valueOf(variable: string): number | null {
      const columns = [variable, ...models.map((model) => `${variable}_${model}`)]
      return columns.map((column) => hourly[column]?.[row]).find(isNotNil) ?? null
    }
    const isDay = valueOf('is_day')
    return {
      time: new Date(seconds * 1000).toISOString(),
      tempC: valueOf('temperature_2m'),
      windKmh: valueOf('wind_speed_10m'),
      precipProb: valueOf('precipitation_probability'),
      precipMm: valueOf('precipitation'),
      humidityPct: valueOf('relative_humidity_2m'),
      isDay: isDay === null ? null : isDay === 1,
    }
  })
}

/** For the log, so without the coordinates that a redirect or a reason may hold. */
function whyRefused({ status, headers, data }: AxiosResponse, url: string): string {
  const reason = headers.location
    ? `set WEATHER_URL to ${new URL(headers.location, url).origin}, where it redirects`
    : refusal.safeParse(data).data?.reason.replace(/-?\b\d+(\.\d+)?\b/g, '#')
  return `Open-Meteo answered ${status}: ${reason ?? 'no reason given'}`
}

export interface OpenMeteoOptions {
  url: string
  key?: string
  models?: string[]
  /** Includes the wait in the queue. A self-hosted server takes seconds for a new place. */
  timeoutMs?: number
}

export function openMeteo({
  url,
  key,
  models = [],
  timeoutMs = 15_000,
}: OpenMeteoOptions): ForecastSource {
  const inTurn = pLimit(1)
  let restingUntil = 0

  async function call({ lat, lon }: Place, signal: AbortSignal): Promise<WeatherHour[]> {
    if (Date.now() < restingUntil) throw new Error('Open-Meteo has asked for a pause')
    const response = await axios
      .get<unknown>(`${url}/v1/forecast`, {
        params: { latitude: lat, longitude: lon, ...QUERY, models: models.join() || undefined },
        headers: { 'X-Api-Key': key },
        maxRedirects: 0,
        validateStatus: null,
        signal,
      })
      .catch((error: AxiosError) => {
        throw new Error(`Open-Meteo gave ${whyUnanswered(error)}`)
      })
    const { status, headers, data } = response
    if (status === 429) restingUntil = Date.now() + (Number(headers['retry-after']) || 1) * 1000
    if (status !== 200) throw new Error(whyRefused(response, url))
    const body = reply.safeParse(data).data
    if (!body) throw new Error('Open-Meteo’s reply was cut off or malformed')
    const rows = toRows(body, models)
    if (rows.every(({ tempC }) => tempC === null)) {
      throw new Error('Open-Meteo has no data for a place: check WEATHER_MODELS')
    }
    return rows
  }

  return {
    hoursAt(place) {
      const hours = inTurn(call, place, AbortSignal.timeout(timeoutMs))
      void inTurn(() => pause(BETWEEN_CALLS_MS))
      return hours
    },
  }
}
