import {
  applyPreferences,
  DEFAULT_PREFERENCES,
  type Credentials,
  type Preferences,
  type User,
} from '@broodbook/domain/accounts'
import type { Database, Sql } from '../database/database'
import { unauthorized } from '../http/ApiError'
import { hashPassword } from './passwords'

interface AccountRow {
  id: string
  email: string
  password_hash: string
  preferences: Partial<Preferences>
  created_at: Date
}

export interface Account {
  user: User
  passwordHash: string
}

function toUser({ id, email, preferences, created_at }: AccountRow): User {
  return { id, email, ...DEFAULT_PREFERENCES, ...preferences, createdAt: created_at.toISOString() }
}

/** Null when the address already has an account. */
export async function createAccount(
  sql: Sql,
  { email, password, ...preferences }: Credentials & Partial<Preferences>,
): Promise<User | null> {
  const [row] = await sql.query<AccountRow>(
    `insert into accounts (email, password_hash, preferences) values ($1, $2, $3)
     on conflict (email) do nothing returning *`,
    [email, await hashPassword(password), preferences],
  )
  return row ? toUser(row) : null
}

export async function findByEmail(sql: Sql, email: string): Promise<Account | null> {
  const [row] = await sql.query<AccountRow>('select * from accounts where email = $1', [email])
  return row ? { user: toUser(row), passwordHash: row.password_hash } : null
}

export async function findUser(sql: Sql, ownerId: string): Promise<User> {
  const [row] = await sql.query<AccountRow>('select * from accounts where id = $1', [ownerId])
  if (!row) throw unauthorized()
  return toUser(row)
}

export function changePreferences(
  database: Database,
  ownerId: string,
  changed: Partial<Preferences>,
): Promise<User> {
  return database.transaction(async (sql) => {
    await lockAccount(sql, ownerId)
    const { id, email, createdAt, ...held } = await findUser(sql, ownerId)
    const preferences = applyPreferences(held, changed)
    await sql.query('update accounts set preferences = $2 where id = $1', [id, preferences])
    return { id, email, ...preferences, createdAt }
  })
}

/** Makes an account's transactions take turns, across every server process. */
export async function lockAccount(sql: Sql, ownerId: string): Promise<void> {
  const rows = await sql.query('select from accounts where id = $1 for no key update', [ownerId])
  if (rows.length === 0) throw unauthorized()
}
