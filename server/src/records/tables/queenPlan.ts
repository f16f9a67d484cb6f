import { pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, instant, madeBy, recordColumns, recordKeys } from '../columns'
import { hive } from './hive'

export const queenPlan = pgTable(
  'queen_plans',
  {
    ...recordColumns,
    ...madeBy,
    hiveId: uuid('hive_id').notNull(),
    at: instant('at').notNull(),
    leftWith: text('left_with').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(hive, table.ownerId, table.hiveId)],
)
