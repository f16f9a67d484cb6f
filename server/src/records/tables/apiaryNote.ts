import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { apiary } from './apiary'

export const apiaryNote = pgTable(
  'apiary_notes',
  {
    ...recordColumns,
    ...madeBy,
    apiaryId: uuid('apiary_id').notNull(),
    at: instant('at').notNull(),
    note: text('note').notNull(),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(apiary, table.ownerId, table.apiaryId)],
)
