import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core'
import { accounts } from '../accounts/tables'

/** A size that each journal is known to be under, so that few syncs need to measure it. */
export const journalSizes = pgTable('journal_sizes', {
  ownerId: uuid('owner_id')
    .primaryKey()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  atMostBytes: bigint('at_most_bytes', { mode: 'number' }).notNull(),
})
