import { z } from 'zod'
import { webAddress } from '../addresses'
import type { ForecastSource } from './forecastSource'
import { openMeteo } from './openMeteo'

export const weatherSettings = z.object({
  WEATHER_URL: webAddress.optional(),
  WEATHER_KEY: z.string().optional(),
  WEATHER_MODELS: z.string().optional(),
})

export function forecastSourceFrom(
  settings: z.output<typeof weatherSettings>,
): ForecastSource | null {
  const { WEATHER_URL: url, WEATHER_KEY: key, WEATHER_MODELS: models } = settings
  return url ? openMeteo({ url, key, models }) : null
}
