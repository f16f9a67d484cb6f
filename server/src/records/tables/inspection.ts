import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const inspection = pgTable(
  'inspections',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    queenSeen: text('queen_seen'),
    eggsSeen: boolean('eggs_seen'),
    broodPattern: integer('brood_pattern'),
    framesOfBees: doublePrecision('frames_of_bees'),
    framesOfBrood: doublePrecision('frames_of_brood'),
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs'),
    cellStage: text('cell_stage'),
    cellPurpose: text('cell_purpose'),
    framesOfStores: doublePrecision('frames_of_stores'),
    broodBoxes: integer('brood_boxes'),
    supers: integer('supers'),
    weightKg: doublePrecision('weight_kg'),
    healthSigns: jsonb('health_signs').notNull(),
    foulbroodClearedOn: date('foulbrood_cleared_on'),
    bring: jsonb('bring').notNull().default([]),
    note: text('note').notNull(),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
