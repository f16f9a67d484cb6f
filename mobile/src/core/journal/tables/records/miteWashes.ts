import { WASH_METHODS } from '@broodbook/domain/records'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const miteWashes = sqliteTable(
  'mite_washes',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    washMethod: text('wash_method', { enum: WASH_METHODS }),
    mites: integer('mites').notNull(),
    bees: integer('bees').notNull(),
    note: text('note').notNull(),
  },
  (table) => [
    indexOfFilled('washes_of_act', table.actId),
    indexOfFilled('washes_of_import', table.importId),
    index('washes_of_hive').on(table.hiveId, table.at, table.id),
  ],
)
