import { z } from 'zod'
import { webAddress } from '../addresses'
import type { ForecastSource } from './forecastSource'
import { openMeteo } from './openMeteo'

const CUSTOMER_HOST = 'https://customer-api.open-meteo.com'

export const weatherSettings = z.object({
  WEATHER_URL: webAddress.optional(),
  WEATHER_KEY: z.string().optional(),
  WEATHER_MODELS: z.string().optional(),
})

/** Open-Meteo's free host answers a key only with a redirect to its host for customers. */
export function addressFor(url: string, key?: string): string {
  return key ? url.replace(/^https?:\/\/api\.open-meteo\.com$/, CUSTOMER_HOST) : url
}

export function forecastSourceFrom(
  settings: z.output<typeof weatherSettings>,
): ForecastSource | null {
  const { WEATHER_URL: url, WEATHER_KEY: key, WEATHER_MODELS: models } = settings
  if (!url) return null
  return openMeteo({ url: addressFor(url, key), key, models: models?.match(/[^\s,]+/g) ?? [] })
}
