import { boolean, doublePrecision, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core'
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
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs'),
    framesOfStores: doublePrecision('frames_of_stores'),
    weightKg: doublePrecision('weight_kg'),
    healthSigns: jsonb('health_signs').notNull(),
    note: text('note').notNull(),
    photoKeys: jsonb('photo_keys').notNull(),
    removedPhotoKeys: jsonb('removed_photo_keys').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
