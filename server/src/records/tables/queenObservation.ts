import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { belongsTo, madeBy, recordColumns, recordKeys } from '../columns'
import { queen } from './queen'

export const queenObservation = pgTable(
  'queen_observations',
  {
    ...recordColumns,
    ...madeBy,
    queenId: uuid('queen_id').notNull(),
    date: date('date').notNull(),
    text: text('text').notNull(),
  },
  (table) => [...recordKeys(table), ...belongsTo(queen, table.ownerId, table.queenId)],
)
