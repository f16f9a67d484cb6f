import { boolean, date, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core'
import { belongsToAccount, instant, madeBy, recordColumns, recordKeys } from '../columns'

export const apiary = pgTable(
  'apiaries',
  {
    ...recordColumns,
    ...madeBy,
    name: text('name').notNull(),
    lat: doublePrecision('lat'),
    lon: doublePrecision('lon'),
    notes: text('notes').notNull(),
    createdAt: instant('created_at').notNull(),
    putAway: boolean('put_away'),
    winterRest: boolean('winter_rest'),
    winterRestUntil: date('winter_rest_until'),
    winterTargetKg: doublePrecision('winter_target_kg'),
  },
  (table) => [...recordKeys(table), belongsToAccount(table)],
)
