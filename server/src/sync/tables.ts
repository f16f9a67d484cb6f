import { bigint, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { accounts } from '../accounts/tables'
import { changesIndex, instant } from '../records/columns'

const owned = {
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
}

/** All that is kept of a deleted record, so that no phone can bring it back. */
export const markers = pgTable(
  'markers',
  {
    ...owned,
    id: uuid('id').notNull(),
    type: text('type').notNull(),
    seq: bigint('seq', { mode: 'number' }).notNull(),
    updatedAt: instant('updated_at').notNull(),
    deletedAt: instant('deleted_at').notNull(),
    /** Tells whether a copy sent back after a restore is what was deleted. Null means any is. */
    digest: text('digest'),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id, table.type] }), changesIndex(table)],
)

/** One row for each sync that changed something, by which a cursor is recognised. */
export const commits = pgTable(
  'commits',
  {
    ...owned,
    seq: bigint('seq', { mode: 'number' }).notNull(),
    mark: text('mark').notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.seq] })],
)

/** The changes that were taken from each phone's last request, in case its reply is lost. */
export const receipts = pgTable(
  'receipts',
  {
    ...owned,
    sender: uuid('sender').notNull(),
    fingerprints: text('fingerprints').array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.sender] })],
)
