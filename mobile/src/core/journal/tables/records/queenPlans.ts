import { LEFT_WITH } from '@broodbook/domain/records'
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { indexOfFilled, madeBy, version } from './columns'

export const queenPlans = sqliteTable(
  'queen_plans',
  {
    ...version,
    ...madeBy,
    hiveId: text('hive_id').notNull(),
    at: text('at').notNull(),
    leftWith: text('left_with', { enum: LEFT_WITH }).notNull(),
  },
  (table) => [
    indexOfFilled('plans_of_act', table.actId),
    index('plans_of_hive').on(table.hiveId, table.at, table.id),
  ],
)
