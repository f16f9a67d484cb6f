import { doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const varroaCount = pgTable(
  'varroa_counts',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    photoKey: uuid('photo_key'),
    morePhotoKeys: jsonb('more_photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull().default([]),
    points: jsonb('points').notNull(),
    detectedCount: integer('detected_count'),
    finalCount: integer('final_count').notNull(),
    marksInTotal: integer('marks_in_total'),
    days: integer('days').notNull(),
    perDay: doublePrecision('per_day').notNull(),
    severity: text('severity').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
