import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, recordColumns, recordKeys } from '../columns'
import { apiary } from './apiary'

export const hive = pgTable(
  'hives',
  {
    ...recordColumns,
    apiaryId: uuid('apiary_id').notNull(),
    name: text('name').notNull(),
    type: text('type').notNull(),
    origin: text('origin').notNull(),
    establishedOn: date('established_on').notNull(),
    status: text('status').notNull(),
    flag: text('flag').notNull(),
    flagNote: text('flag_note').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(apiary, table.ownerId, table.apiaryId)],
)
