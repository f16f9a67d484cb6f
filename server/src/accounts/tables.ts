import type { Preferences } from '@broodbook/domain/accounts'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  preferences: jsonb('preferences').$type<Partial<Preferences>>().notNull(),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
})

const tokenColumns = {
  tokenHash: text('token_hash').primaryKey(),
  ownerId: uuid('owner_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
}

export const sessions = pgTable('sessions', tokenColumns, (table) => [index().on(table.ownerId)])

export const resetLinks = pgTable(
  'reset_links',
  {
    ...tokenColumns,
    used: boolean('used').notNull().default(false),
    /** Until its mail is sent or given up. */
    awaitsMail: boolean('awaits_mail').notNull().default(false),
  },
  (table) => [index().on(table.ownerId)],
)

/** All that is kept of deleted accounts, so that their phones can be told. It names nobody. */
export const deletedSessions = pgTable('deleted_sessions', {
  tokenHash: text('token_hash').primaryKey(),
})

/** What the throttles have counted. A row can be about an e-mail address that has no account. */
export const attempts = pgTable(
  'attempts',
  {
    /** A network address or an e-mail address. */
    subject: text('subject').notNull(),
    kind: text('kind').notNull(),
    count: integer('count').notNull(),
    endsAt: timestamp('ends_at', { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.kind] }), index().on(table.endsAt)],
)
