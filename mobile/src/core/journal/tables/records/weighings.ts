import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const weighings = sqliteTable(
  'weighings',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    weightKg: real('weight_kg').notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    indexOfFilled('weights_of_act', table.actId),
    indexOfFilled('weights_of_import', table.importId),
    index('weights_of_hive').on(table.hiveId, table.at, table.id),
  ],
)
