import { SEVERITIES, type MitePoint } from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const varroaCounts = sqliteTable(
  'varroa_counts',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    photoKey: text('photo_key'),
    morePhotoKeys: text('more_photo_keys', { mode: 'json' }).$type<string[]>().notNull(),
    removedPhotoKeys: text('removed_photo_keys', { mode: 'json' })
      .$type<string[]>()
      .notNull()
      .default([]),
    detectedCount: integer('detected_count'),
    finalCount: integer('final_count').notNull(),
    marksInTotal: integer('marks_in_total'),
    days: integer('days').notNull(),
    perDay: real('per_day').notNull(),
    severity: text('severity', { enum: SEVERITIES }).notNull(),
    points: text('points', { mode: 'json' }).$type<MitePoint[]>().notNull(),
  },
  (table) => [
    indexOfFilled('counts_of_act', table.actId),
    indexOfFilled('counts_of_import', table.importId),
    index('counts_with_photos')
      .on(table.updatedAt)
      .where(sql`photo_key is not null or more_photo_keys <> '[]'`),
    index('counts_of_hive').on(table.hiveId, table.at, table.id),
  ],
)
