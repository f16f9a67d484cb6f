import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { madeBy, version } from './columns'

export const apiaries = sqliteTable('apiaries', {
  ...version,
  ...madeBy,
  name: text('name').notNull(),
  lat: real('lat'),
  lon: real('lon'),
  notes: text('notes').notNull(),
  createdAt: text('created_at').notNull(),
  putAway: integer('put_away', { mode: 'boolean' }),
  winterRest: integer('winter_rest', { mode: 'boolean' }),
  winterRestUntil: text('winter_rest_until'),
  winterTargetKg: real('winter_target_kg'),
})
