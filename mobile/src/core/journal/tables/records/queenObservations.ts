import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { madeBy, version } from './columns'

export const queenObservations = sqliteTable(
  'queen_observations',
  {
    ...version,
    ...madeBy,
    queenId: text('queen_id').notNull(),
    date: text('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [index('observations_of_queen').on(table.queenId)],
)
