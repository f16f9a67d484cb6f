import { date, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core'
import { belongsToAccount, madeBy, recordColumns, recordKeys } from '../columns'

export const honeyLot = pgTable(
  'honey_lots',
  {
    ...recordColumns,
    ...madeBy,
    lotNumber: text('lot_number').notNull(),
    extractedOn: date('extracted_on').notNull(),
    lotKg: doublePrecision('lot_kg'),
    framesPerSuper: integer('frames_per_super'),
    deletedHives: jsonb('deleted_hives').notNull().default([]),
    deletedFrames: integer('deleted_frames'),
    deletedKg: doublePrecision('deleted_kg'),
    variety: text('variety'),
    waterPercent: doublePrecision('water_percent'),
    bestBeforeOn: date('best_before_on'),
    note: text('note').notNull(),
  },
  (table) => [...recordKeys(table), belongsToAccount(table)],
)
