import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { madeBy, photos, version } from './columns'

export const apiaryNotes = sqliteTable(
  'apiary_notes',
  {
    ...version,
    ...madeBy,
    apiaryId: text('apiary_id').notNull(),
    at: text('at').notNull(),
    note: text('note').notNull(),
    ...photos,
  },
  (table) => [index('notes_of_apiary').on(table.apiaryId, table.at)],
)
