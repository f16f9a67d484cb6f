import type { AnyFields } from '@broodbook/domain/records'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Records that only a newer app can read in full, just as the server sent them. */
export const newerRecords = sqliteTable('newer_records', {
  id: text('id').primaryKey(),
  type: text('type').notNull(),
  updatedAt: text('updated_at').notNull(),
  fields: text('fields', { mode: 'json' }).$type<AnyFields>().notNull(),
  fieldTimes: text('field_times', { mode: 'json' }).$type<Record<string, string>>(),
})
