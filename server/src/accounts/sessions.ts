import { eq } from 'drizzle-orm'
import type { Sql } from '../database/database'
import { sessions } from './tables'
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
