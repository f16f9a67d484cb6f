import {
  applyPreferences,
  DEFAULT_PREFERENCES,
  type Credentials,
  type Preferences,
  type User,
} from '@broodbook/domain/accounts'
import { eq } from 'drizzle-orm'
import type { Database, Sql } from '../database/database'
import { unauthorized } from '../http/ApiError'
import { hashPassword } from './passwords'
import { accounts } from './tables'

export interface Account {
  user: User
  passwordHash: string
}

function toUser({ id, email, preferences, createdAt }: typeof accounts.$inferSelect): User {
  return { id, email, ...DEFAULT_PREFERENCES, ...preferences, createdAt: createdAt.toISOString() }
}

/** Null when the address already has an account. */
export async function createAccount(
  { orm }: Sql,
  { email, password, ...preferences }: Credentials & Partial<Preferences>,
): Promise<User | null> {
  const [row] = await orm
    .insert(accounts)
    .values({ email, passwordHash: await hashPassword(password), preferences })
    .onConflictDoNothing({ target: accounts.email })
    .returning()
  return row ? toUser(row) : null
}

export async function findByEmail({ orm }: Sql, email: string): Promise<Account | null> {
  const [row] = await orm.select().from(accounts).where(eq(accounts.email, email))
  return row ? { user: toUser(row), passwordHash: row.passwordHash } : null
}

export async function findUser({ orm }: Sql, ownerId: string): Promise<User> {
  const [row] = await orm.select().from(accounts).where(eq(accounts.id, ownerId))
  if (!row) throw unauthorized()
  return toUser(row)
}

export function changePreferences(
  database: Database,
  ownerId: string,
  changed: Partial<Preferences>,
): Promise<User> {
  return database.transactionFor(ownerId, async (sql) => {
    await lockAccount(sql, ownerId)
    const { id, email, createdAt, ...held } = await findUser(sql, ownerId)
    const preferences = applyPreferences(held, changed)
    await sql.orm.update(accounts).set({ preferences }).where(eq(accounts.id, id))
    return { id, email, ...preferences, createdAt }
  })
}

/** Makes an account's transactions take turns, across every server process. */
export async function lockAccount({ orm }: Sql, ownerId: string): Promise<void> {
  const rows = await orm
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, ownerId))
    .for('no key update')
  if (rows.length === 0) throw unauthorized()
}
