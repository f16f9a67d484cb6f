import { FORECAST_HOURS, type ForecastReply, type WeatherHour } from '@broodbook/domain/weather'
import { addHours } from 'date-fns/addHours'
import { range } from 'es-toolkit/math/range'
import type { Handlers } from './calls'

const MILD = { tempC: 20, windKmh: 8, precipProb: 5, precipMm: 0, humidityPct: 55, isDay: true }

/** A week in which every hour is the same, and light, so that a test may run at any time of day. */
export function steadyForecast(
  weather: Partial<WeatherHour> = {},
  fetchedAt = new Date(),
): ForecastReply {
  const firstHour = new Date(fetchedAt).setUTCMinutes(0, 0, 0)
  const rows = range(8 * 24).map((ahead) => ({
    time: addHours(firstHour, ahead).toISOString(),
    ...MILD,
    ...weather,
  }))
  return {
    fetchedAt: fetchedAt.toISOString(),
    hours: rows.slice(0, FORECAST_HOURS),
    laterHours: rows.slice(FORECAST_HOURS),
  }
}

export function weatherHandlers(): Handlers {
  return { 'GET /weather': () => steadyForecast() }
}
