import { RECORD_TYPES, type AnyFields } from '@broodbook/domain/records'
import type { Refusal, Version } from '@broodbook/domain/sync'
import { sql } from 'drizzle-orm'
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'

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
    /** When the fields of `before` were written. */
    beforeTimes: text('before_times', { mode: 'json' }).$type<Omit<Version, 'fields'>>(),
    /** For a delete or a copy, the cursor when it was made. */
    seen: text('seen'),
    refusal: text('refusal', { mode: 'json' }).$type<Pick<Refusal, 'code' | 'fields' | 'unseen'>>(),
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

/** The deletes that the server has told of, to tell it again if it is restored from a backup. */
export const tombstones = sqliteTable('tombstones', {
  id: text('id').primaryKey(),
  type: text('type', { enum: RECORD_TYPES }).notNull(),
  updatedAt: text('updated_at').notNull(),
  /** The cursor that came with it. */
  seen: text('seen').notNull(),
})

/** Texts that lost to a later one, when two phones wrote in one field, until the keeper decides. */
export const lostTexts = sqliteTable(
  'lost_texts',
  {
    seq: integer('seq').primaryKey({ autoIncrement: true }),
    type: text('type', { enum: RECORD_TYPES }).notNull(),
    id: text('id').notNull(),
    field: text('field').notNull(),
    text: text('text').notNull(),
  },
  (table) => [uniqueIndex('each_lost_text_once').on(table.id, table.field, table.text)],
)
