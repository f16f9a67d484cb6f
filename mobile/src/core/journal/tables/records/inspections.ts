import { QUEEN_SEEN, SWARM_SIGNS, type HealthSign } from '@broodbook/domain/records'
import { sql } from 'drizzle-orm'
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, photos, version } from './columns'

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
    temperament: integer('temperament'),
    swarmSigns: text('swarm_signs', { enum: SWARM_SIGNS }),
    framesOfStores: real('frames_of_stores'),
    weightKg: real('weight_kg'),
    healthSigns: text('health_signs', { mode: 'json' }).$type<HealthSign[]>().notNull(),
    note: text('note').notNull(),
    ...photos,
  },
  (table) => [
    indexOfFilled('inspections_of_act', table.actId),
    index('inspections_of_hive').on(table.hiveId, table.at, table.id),
    index('inspections_with_photos')
      .on(table.updatedAt)
      .where(sql`photo_keys <> '[]'`),
    index('weighings_of_hive')
      .on(table.hiveId, table.at, table.id)
      .where(sql`weight_kg is not null`),
  ],
)
