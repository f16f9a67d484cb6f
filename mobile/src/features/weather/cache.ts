import { forecastReply, type ForecastReply, type Place } from '@broodbook/domain/weather'
import { differenceInHours } from 'date-fns/differenceInHours'
import { and, eq, notInArray } from 'drizzle-orm'
import type { Api } from '@/core/api'
import { apiaries, putRows, type Db, type Journal } from '@/core/journal'
import { weatherCache } from './tables'

export interface Site extends Place {
  apiaryId: string
}

type Cached = typeof weatherCache.$inferSelect

export async function readForecast(db: Db, { apiaryId, lat, lon }: Site): Promise<Cached | null> {
  const [cached] = await db
    .select()
    .from(weatherCache)
    .where(
      and(
        eq(weatherCache.apiaryId, apiaryId),
        eq(weatherCache.lat, lat),
        eq(weatherCache.lon, lon),
      ),
    )
  return cached ?? null
}

async function saveForecast(db: Db, site: Site, reply: ForecastReply): Promise<void> {
  const { fetchedAt, hours, laterHours } = reply
  await putRows(db, weatherCache, [{ ...site, fetchedAt, hours: [...hours, ...laterHours] }])
  const existing = db.select({ id: apiaries.id }).from(apiaries)
  await db.delete(weatherCache).where(notInArray(weatherCache.apiaryId, existing))
}

export function isStale({ fetchedAt }: Cached, now: Date): boolean {
  return differenceInHours(now, fetchedAt) >= 1
}

export async function renewForecast(api: Api, journal: Journal, site: Site): Promise<void> {
  const params = { lat: site.lat, lon: site.lon }
  const reply = await api(forecastReply, { url: '/weather', params })
  await journal.write(({ db }) => saveForecast(db, site, reply))
}

export async function hasForecasts(db: Db): Promise<boolean> {
  const found = await db.select({ apiaryId: weatherCache.apiaryId }).from(weatherCache).limit(1)
  return found.length > 0
}
