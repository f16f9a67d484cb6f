import type { Citation } from '@broodbook/domain/records'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { version } from './columns'

export const chatMessages = sqliteTable('chat_messages', {
  ...version,
  role: text('role', { enum: ['user', 'assistant'] }).notNull(),
  text: text('text').notNull(),
  citations: text('citations', { mode: 'json' }).$type<Citation[]>().notNull(),
  at: text('at').notNull(),
  basis: text('basis'),
  reading: text('reading'),
})
