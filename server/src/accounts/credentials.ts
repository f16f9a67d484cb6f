import type { Credentials, PasswordChange, User } from '@broodbook/domain/accounts'
import { and, eq, ne } from 'drizzle-orm'
import pg from 'pg'
import type { Database, Sql } from '../database/database'
import { invalid, type ApiError } from '../http/ApiError'
import { findUser, type Account } from './accounts'
import { hashPassword } from './passwords'
import { checkCredentials } from './signIn'
import { accounts, resetLinks, sessions } from './tables'
import { hashToken } from './tokens'

const UNIQUE_VIOLATION = '23505'

export function wrongPassword(): ApiError {
  return invalid({ password: 'wrong_credentials' })
}

async function checkPassword(sql: Sql, ownerId: string, password: string): Promise<Account> {
  const { email } = await findUser(sql, ownerId)
  const account = await checkCredentials(sql, { email, password })
  if (account?.user.id !== ownerId) throw wrongPassword()
  return account
}

/** Also ends the reset links, which may have gone to an address that is not the keeper's. */
async function replaceCredential(
  { orm }: Sql,
  { user, passwordHash }: Account,
  changed: { email: string } | { passwordHash: string },
): Promise<void> {
  // If the password was reset since it was checked, the old one must change nothing after all.
  const updated = await orm
    .update(accounts)
    .set(changed)
    .where(and(eq(accounts.id, user.id), eq(accounts.passwordHash, passwordHash)))
    .returning({ id: accounts.id })
  if (updated.length === 0) throw wrongPassword()
  await orm.delete(resetLinks).where(eq(resetLinks.ownerId, user.id))
}

/** Ends every session but that of `token`. */
export async function changePassword(
  database: Database,
  { ownerId, token }: { ownerId: string; token: string },
  { password, newPassword }: PasswordChange,
): Promise<void> {
  const account = await checkPassword(database, ownerId, password)
  const passwordHash = await hashPassword(newPassword)
  await database.transactionFor(account.user.id, async (sql) => {
    await replaceCredential(sql, account, { passwordHash })
    await sql.orm
      .delete(sessions)
      .where(and(eq(sessions.ownerId, ownerId), ne(sessions.tokenHash, hashToken(token))))
  })
}

export async function changeEmail(
  database: Database,
  ownerId: string,
  { email, password }: Credentials,
): Promise<User> {
  const account = await checkPassword(database, ownerId, password)
  await database
    .transactionFor(account.user.id, (sql) => replaceCredential(sql, account, { email }))
    .catch((error: Error) => {
      const isTaken = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
      throw isTaken ? invalid({ email: 'email_taken' }) : error
    })
  return { ...account.user, email }
}
