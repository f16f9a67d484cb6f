import { jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { belongsToAccount, instant, recordColumns, recordKeys } from '../columns'

export const chatMessage = pgTable(
  'chat_messages',
  {
    ...recordColumns,
    role: text('role').notNull(),
    text: text('text').notNull(),
    citations: jsonb('citations').notNull(),
    at: instant('at').notNull(),
    basis: text('basis'),
    reading: text('reading'),
  },
  (table) => [...recordKeys(table), belongsToAccount(table)],
)
