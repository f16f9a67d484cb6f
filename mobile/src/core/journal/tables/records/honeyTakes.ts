import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const honeyTakes = sqliteTable(
  'honey_takes',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    supersTaken: integer('supers_taken'),
    frames: integer('frames'),
    lotId: text('lot_id'),
    note: text('note').notNull(),
  },
  (table) => [
    indexOfFilled('takes_of_act', table.actId),
    indexOfFilled('takes_of_import', table.importId),
    indexOfFilled('takes_of_lot', table.lotId),
    index('takes_of_hive').on(table.hiveId, table.at, table.id),
    index('takes_by_time').on(table.at),
  ],
)
