import { z } from 'zod'
import { field } from '../records'

export const FORECAST_HOURS = 72

function degrees(limit: number): z.ZodType<number, string> {
  return z.string().trim().min(1, 'required').pipe(z.coerce.number<string>().min(-limit).max(limit))
}

export const placeQuery = z.object({ lat: degrees(90), lon: degrees(180) })

/** Null is unknown, never zero. */
const measure = field.optional(z.number())

export const weatherHour = z.object({
  time: field.instant,
  tempC: measure,
  windKmh: measure,
  precipProb: measure.describe('The chance of rain, in percent, in the hour before `time`.'),
  precipMm: measure.describe('The rain in the hour before `time`.'),
  humidityPct: measure,
  isDay: field.optional(z.boolean()),
})

export const forecastReply = z.object({
  fetchedAt: field.instant,
  hours: z.array(weatherHour).describe('72 rows, from the current hour.'),
  laterHours: z.array(weatherHour).default([]).describe('What follows them, for the outlook.'),
})

export type Place = z.output<typeof placeQuery>
export type WeatherHour = z.output<typeof weatherHour>
export type ForecastReply = z.output<typeof forecastReply>
