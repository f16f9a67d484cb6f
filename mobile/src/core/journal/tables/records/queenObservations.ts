import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { version } from './columns'

export const queenObservations = sqliteTable(
  'queen_observations',
  {
    ...version,
    queenId: text('queen_id').notNull(),
    date: text('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [index('observations_of_queen').on(table.queenId)],
)
