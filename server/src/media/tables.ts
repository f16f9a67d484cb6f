import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { accounts } from '../accounts/tables'
import { instant } from '../records/columns'

export const photos = pgTable(
  'photos',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    key: uuid('key').notNull(),
    uploadedAt: instant('uploaded_at').notNull().defaultNow(),
    /** Set while the file is being removed, and after a removal that failed. */
    removingSince: instant('removing_since'),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] })],
)

/** Which record refers to which photo. A record may arrive before its photo does. */
export const photoUses = pgTable(
  'photo_uses',
  {
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    key: uuid('key').notNull(),
    recordType: text('record_type').notNull(),
    recordId: uuid('record_id').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.key, table.recordId, table.recordType] }),
    index().on(table.recordId),
  ],
)

/** An account's id, kept during an upload, and from its deletion until its photos are gone. */
export const leftovers = pgTable('leftovers', {
  id: uuid('id').primaryKey(),
  formerOwnerId: uuid('former_owner_id').notNull(),
})
