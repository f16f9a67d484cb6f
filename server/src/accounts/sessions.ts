import type { Sql } from '../database/database'
import { hashToken, newToken } from './tokens'

export async function startSession(sql: Sql, ownerId: string): Promise<string> {
  const token = newToken()
  await sql.query('insert into sessions (token_hash, owner_id) values ($1, $2)', [
    hashToken(token),
    ownerId,
  ])
  return token
}

export async function ownerOfSession(sql: Sql, token: string): Promise<string | undefined> {
  const [session] = await sql.query<{ ownerId: string }>(
    'select owner_id as "ownerId" from sessions where token_hash = $1',
    [hashToken(token)],
  )
  return session?.ownerId
}

export async function endSession(sql: Sql, token: string): Promise<void> {
  await sql.query('delete from sessions where token_hash = $1', [hashToken(token)])
}
