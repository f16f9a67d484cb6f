import {
  CELL_PURPOSES,
  CELL_STAGES,
  QUEEN_SEEN,
  SWARM_SIGNS,
  type HealthSign,
  type ThingToBring,
} from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { historyOfFilled, indexOfFilled, indexOfPhotos, madeBy, photos, version } from './columns'

/** A query has to spell this condition exactly so, or SQLite does not use its index. */
export const suspectsFoulbrood = sql`instr(health_signs, 'suspectedFoulbrood') > 0 and foulbrood_cleared_on is null`

export const inspections = sqliteTable(
  'inspections',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    queenSeen: text('queen_seen', { enum: QUEEN_SEEN }),
    eggsSeen: integer('eggs_seen', { mode: 'boolean' }),
    broodPattern: integer('brood_pattern'),
    framesOfBees: real('frames_of_bees'),
    framesOfBrood: real('frames_of_brood'),
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs', { enum: SWARM_SIGNS }),
    cellStage: text('cell_stage', { enum: CELL_STAGES }),
    cellPurpose: text('cell_purpose', { enum: CELL_PURPOSES }),
    framesOfStores: real('frames_of_stores'),
    broodBoxes: integer('brood_boxes'),
    supers: integer('supers'),
    weightKg: real('weight_kg'),
    healthSigns: text('health_signs', { mode: 'json' }).$type<HealthSign[]>().notNull(),
    foulbroodClearedOn: text('foulbrood_cleared_on'),
    bring: text('bring', { mode: 'json' }).$type<ThingToBring[]>().notNull().default([]),
    note: text('note').notNull(),
    ...photos,
  },
  (table) => [
    indexOfFilled('inspections_of_act', table.actId),
    indexOfFilled('inspections_of_import', table.importId),
    index('inspections_of_hive').on(table.hiveId, table.at, table.id),
    indexOfPhotos('inspections_with_photos', table),
    index('foulbrood_of_hive').on(table.hiveId, table.at).where(suspectsFoulbrood),
    historyOfFilled('weighings_of_hive', table, table.weightKg),
    historyOfFilled('eggs_of_hive', table, table.eggsSeen),
    historyOfFilled('bees_of_hive', table, table.framesOfBees),
    historyOfFilled('brood_of_hive', table, table.framesOfBrood),
    historyOfFilled('stores_of_hive', table, table.framesOfStores),
    historyOfFilled('brood_boxes_of_hive', table, table.broodBoxes),
    historyOfFilled('supers_of_hive', table, table.supers),
  ],
)
