import type { ForecastReply, Place } from '@broodbook/domain/weather'
import { and, eq, notInArray } from 'drizzle-orm'
import { apiaries, putRows, type Db } from '@/core/journal'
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

export async function saveForecast(db: Db, site: Site, reply: ForecastReply): Promise<void> {
  const { fetchedAt, hours, laterHours } = reply
  await putRows(db, weatherCache, [{ ...site, fetchedAt, hours: [...hours, ...laterHours] }])
  const existing = db.select({ id: apiaries.id }).from(apiaries)
  await db.delete(weatherCache).where(notInArray(weatherCache.apiaryId, existing))
}

export async function hasForecasts(db: Db): Promise<boolean> {
  const found = await db.select({ apiaryId: weatherCache.apiaryId }).from(weatherCache).limit(1)
  return found.length > 0
}
