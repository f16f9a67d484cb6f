import { normalizeIP } from '@fastify/rate-limit'
import { and, eq, inArray, lte, sql } from 'drizzle-orm'
import type { FastifyInstance } from 'fastify'
import type { Sql } from '../database/database'
import { Throttled } from '../http/ApiError'
import { attempts } from './tables'

interface Limit {
  kind: string
  max: number
  minutes: number
}

const POSTS_BY_ADDRESS = { max: 60, minutes: 1 }
export const WRONG_PASSWORDS: Limit = { kind: 'wrong password', max: 25, minutes: 15 }
export const RESET_MAILS: Limit = { kind: 'reset mail', max: 5, minutes: 15 }

/** Counts in PostgreSQL, so that a limit holds across server processes. Throws once it is passed. */
export async function countAttempt(database: Sql, limit: Limit, subject: string): Promise<void> {
  await clearOldAttempts(database)
  const endsAt = sql`now() + make_interval(mins => ${limit.minutes})`
  const secondsLeft = sql`greatest(1, ceil(extract(epoch from ${attempts.endsAt} - now())))`
  const [counted] = await database.orm
    .insert(attempts)
    .values({ subject, kind: limit.kind, count: 1, endsAt })
    .onConflictDoUpdate({
      target: [attempts.subject, attempts.kind],
      set: { count: sql`${attempts.count} + 1` },
    })
    .returning({ count: attempts.count, secondsLeft: secondsLeft.mapWith(Number) })
  if (counted && counted.count > limit.max) throw new Throttled(counted.secondsLeft)
}

export async function forgetAttempts({ orm }: Sql, limit: Limit, subject: string): Promise<void> {
  await orm
    .delete(attempts)
    .where(and(eq(attempts.subject, subject), eq(attempts.kind, limit.kind)))
}

async function clearOldAttempts({ orm }: Sql): Promise<void> {
  // Two requests that waited for each other's rows could deadlock.
  const old = orm
    .select({ subject: attempts.subject, kind: attempts.kind })
    .from(attempts)
    .where(lte(attempts.endsAt, sql`now()`))
    .for('update', { skipLocked: true })
  await orm.delete(attempts).where(inArray(sql`(${attempts.subject}, ${attempts.kind})`, old))
}

/** Limits each POST of the scope by network address, before its body is read. */
export function throttleByAddress(scope: FastifyInstance, database: Sql): void {
  scope.addHook('onRequest', async ({ method, routeOptions, ip }) => {
    if (method !== 'POST') return
    const limit = { ...POSTS_BY_ADDRESS, kind: `POST ${routeOptions.url}` }
    await countAttempt(database, limit, normalizeIP(ip))
  })
}
