import type { WeatherHour } from '@broodbook/domain/weather'
import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

export const weatherCache = sqliteTable('weather_cache', {
  apiaryId: text('apiary_id').primaryKey(),
  /** Where the apiary stood, so that one that has moved never shows its old place's weather. */
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  fetchedAt: text('fetched_at').notNull(),
  hours: text('hours', { mode: 'json' }).$type<WeatherHour[]>().notNull(),
})
