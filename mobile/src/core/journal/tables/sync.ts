import { RECORD_TYPES, type AnyFields } from '@broodbook/domain/records'
import type { Refusal } from '@broodbook/domain/sync'
import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

/** Changes that the server has not taken yet, in the order they were made. */
export const outbox = sqliteTable(
  'outbox',
  {
    seq: integer('seq').primaryKey({ autoIncrement: true }),
    type: text('type', { enum: RECORD_TYPES }).notNull(),
    id: text('id').notNull(),
    updatedAt: text('updated_at').notNull(),
    fields: text('fields', { mode: 'json' }).$type<AnyFields>().notNull(),
    /** For an edit or a delete, the record as it was. It outlives the row if that is purged. */
    before: text('before', { mode: 'json' }).$type<AnyFields>(),
    refusal: text('refusal', { mode: 'json' }).$type<Pick<Refusal, 'code' | 'fields'>>(),
    /** Not new work, but a copy for a server that was restored from a backup. */
    resent: integer('resent', { mode: 'boolean' }),
  },
  (table) => [
    index('changes_of_record').on(table.id),
    index('failed_changes')
      .on(table.id)
      .where(sql`refusal is not null`),
  ],
)

export const photoUploads = sqliteTable('photo_uploads', {
  key: text('key').primaryKey(),
  refusal: text('refusal'),
})
