import { DEFAULT_PREFERENCES, type Preferences, type User } from '@broodbook/domain/accounts'
import { hash, verify } from '@node-rs/argon2'
import type { Sql } from '../database/database'
import { unauthorized } from '../http/ApiError'

interface AccountRow {
  id: string
  email: string
  password_hash: string
  preferences: Partial<Preferences>
  created_at: Date
}

export interface Credentials {
  email: string
  password: string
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
    [email, await hash(password), preferences],
  )
  return row ? toUser(row) : null
}

/** Null for a wrong password and for an unknown address alike. */
export async function checkCredentials(sql: Sql, given: Credentials): Promise<User | null> {
  const [row] = await sql.query<AccountRow>('select * from accounts where email = $1', [
    given.email,
  ])
  if (!row) {
    // Takes as long as a real check, so that the timing does not tell who has an account.
    await hash(given.password)
    return null
  }
  return (await verify(row.password_hash, given.password)) ? toUser(row) : null
}

export async function findUser(sql: Sql, ownerId: string): Promise<User> {
  const [row] = await sql.query<AccountRow>('select * from accounts where id = $1', [ownerId])
  if (!row) throw unauthorized()
  return toUser(row)
}

export async function changePreferences(
  sql: Sql,
  ownerId: string,
  changed: Partial<Preferences>,
): Promise<User> {
  await sql.query('update accounts set preferences = preferences || $2 where id = $1', [
    ownerId,
    changed,
  ])
  return findUser(sql, ownerId)
}

/** Makes an account's transactions take turns, across every server process. */
export async function lockAccount(sql: Sql, ownerId: string): Promise<void> {
  const rows = await sql.query('select from accounts where id = $1 for no key update', [ownerId])
  if (rows.length === 0) throw unauthorized()
}
