import type { Credentials, SessionReply } from '@broodbook/domain/accounts'
import { and, eq } from 'drizzle-orm'
import type { Database, Sql } from '../database/database'
import { findByEmail, type Account } from './accounts'
import { hashPassword, isPasswordOf } from './passwords'
import { startSession } from './sessions'
import { accounts } from './tables'
import { countAttempt, forgetAttempts, WRONG_PASSWORDS } from './throttle'

/** Null for a wrong password and for an unknown address alike. */
export async function checkCredentials(
  sql: Sql,
  { email, password }: Credentials,
): Promise<Account | null> {
  // Counted before the check and forgotten after it, so that guesses sent together cannot slip by.
  await countAttempt(sql, WRONG_PASSWORDS, email)
  const account = await findByEmail(sql, email)
  if (!account) {
    // Takes as long as a real check, so that the timing does not tell who has an account.
    await hashPassword(password)
    return null
  }
  if (!(await isPasswordOf(account.passwordHash, password))) return null
  await forgetAttempts(sql, WRONG_PASSWORDS, email)
  return account
}

export async function signIn(database: Database, given: Credentials): Promise<SessionReply | null> {
  const account = await checkCredentials(database, given)
  if (!account) return null
  const { user, passwordHash } = account
  return database.transactionFor(user.id, async (sql) => {
    // If the password was reset during the check, the old one must not start a session after all.
    const [unchanged] = await sql.orm
      .select({ id: accounts.id })
      .from(accounts)
      .where(and(eq(accounts.id, user.id), eq(accounts.passwordHash, passwordHash)))
      .for('share')
    return unchanged ? { token: await startSession(sql, user.id), user } : null
  })
}
