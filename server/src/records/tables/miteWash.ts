import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const miteWash = pgTable(
  'mite_washes',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    washMethod: text('wash_method'),
    mites: integer('mites').notNull(),
    bees: integer('bees').notNull(),
    note: text('note').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
