import type { PartOfLot } from '@broodbook/domain/records'
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { madeBy, version } from './columns'

export const honeyLots = sqliteTable('honey_lots', {
  ...version,
  ...madeBy,
  lotNumber: text('lot_number').notNull(),
  extractedOn: text('extracted_on').notNull(),
  lotKg: real('lot_kg'),
  framesPerSuper: integer('frames_per_super'),
  deletedHives: text('deleted_hives', { mode: 'json' }).$type<PartOfLot[]>().notNull().default([]),
  deletedFrames: integer('deleted_frames'),
  deletedKg: real('deleted_kg'),
  variety: text('variety'),
  waterPercent: real('water_percent'),
  bestBeforeOn: text('best_before_on'),
  note: text('note').notNull(),
})
