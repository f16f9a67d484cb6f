import { sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Small things that belong to this phone and never sync, such as drafts and the sync cursor. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
})
