import { eq } from 'drizzle-orm'
import type { Sql } from '../database/database'
import { accounts, deletedSessions, sessions } from './tables'
import { hashToken, newToken } from './tokens'

export async function startSession({ orm }: Sql, ownerId: string): Promise<string> {
  const token = newToken()
  await orm.insert(sessions).values({ tokenHash: hashToken(token), ownerId })
  return token
}

export async function ownerOfSession({ orm }: Sql, token: string): Promise<string | undefined> {
  const [session] = await orm
    .select({ ownerId: sessions.ownerId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashToken(token)))
  return session?.ownerId
}

export async function endSession({ orm }: Sql, token: string): Promise<void> {
  await orm.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)))
}

/** Keeps the token hashes of an account that this transaction goes on to delete. */
export async function keepSessionsAsDeleted({ orm }: Sql, ownerId: string): Promise<void> {
  // Without the lock, a sign-in under way could add a session that is missed here.
  await orm.select({ id: accounts.id }).from(accounts).where(eq(accounts.id, ownerId)).for('update')
  const hashes = orm
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.ownerId, ownerId))
  await orm.insert(deletedSessions).select(hashes)
}

export async function isDeletedSession({ orm }: Sql, token: string): Promise<boolean> {
  return (await orm.$count(deletedSessions, eq(deletedSessions.tokenHash, hashToken(token)))) > 0
}
