import { normalizeIP } from '@fastify/rate-limit'
import type { FastifyInstance } from 'fastify'
import type { Sql } from '../database/database'
import { Throttled } from '../http/ApiError'

interface Limit {
  kind: string
  max: number
  minutes: number
}

const POSTS_BY_ADDRESS = { max: 60, minutes: 1 }
export const WRONG_PASSWORDS: Limit = { kind: 'wrong password', max: 25, minutes: 15 }
export const RESET_MAILS: Limit = { kind: 'reset mail', max: 5, minutes: 15 }

/** Counts in PostgreSQL, so that a limit holds across server processes. Throws once it is passed. */
export async function countAttempt(sql: Sql, limit: Limit, subject: string): Promise<void> {
  await clearOldAttempts(sql)
  const [counted] = await sql.query<{ count: number; secondsLeft: number }>(
    `insert into attempts (subject, kind, count, ends_at)
     values ($1, $2, 1, now() + make_interval(mins => $3))
     on conflict (subject, kind) do update set count = attempts.count + 1
     returning count, greatest(1, ceil(extract(epoch from ends_at - now())))::int as "secondsLeft"`,
    [subject, limit.kind, limit.minutes],
  )
  if (counted && counted.count > limit.max) throw new Throttled(counted.secondsLeft)
}

export async function forgetAttempts(sql: Sql, limit: Limit, subject: string): Promise<void> {
  await sql.query('delete from attempts where subject = $1 and kind = $2', [subject, limit.kind])
}

async function clearOldAttempts(sql: Sql): Promise<void> {
  // Two requests that waited for each other's rows could deadlock.
  await sql.query(
    `delete from attempts where (subject, kind) in
     (select subject, kind from attempts where ends_at <= now() for update skip locked)`,
  )
}

/** Limits each POST of the scope by network address, before its body is read. */
export function throttleByAddress(scope: FastifyInstance, sql: Sql): void {
  scope.addHook('onRequest', async ({ method, routeOptions, ip }) => {
    if (method !== 'POST') return
    const limit = { ...POSTS_BY_ADDRESS, kind: `POST ${routeOptions.url}` }
    await countAttempt(sql, limit, normalizeIP(ip))
  })
}
