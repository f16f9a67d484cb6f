import type { User } from '@broodbook/domain/accounts'
import { and, eq, gt, lte, ne, sql as expression } from 'drizzle-orm'
import type { FastifyBaseLogger } from 'fastify'
import type { Database, Sql } from '../database/database'
import { causeOf } from '../http/causeOf'
import { deliver } from '../mail/deliver'
import { resetMail } from '../mail/resetMail'
import { PAGES } from '../pages/paths'
import type { Services } from '../services'
import { findByEmail, findUser, lockAccount } from './accounts'
import { hashPassword } from './passwords'
import { checkCredentials } from './signIn'
import { accounts, resetLinks, sessions } from './tables'
import { countAttempt, forgetAttempts, RESET_MAILS, WRONG_PASSWORDS } from './throttle'
import { hashToken, newToken } from './tokens'

const AN_HOUR_AGO = expression`now() - interval '1 hour'`

/** Returns before the address is looked up, so neither reply nor timing tells if it is known. */
export async function requestReset(
  services: Services,
  email: string,
  log: FastifyBaseLogger,
): Promise<void> {
  await countAttempt(services.database, RESET_MAILS, email)
  sendInBackground(services, email, log)
}

/** Sends the mails that a restart cut off. They get new links, since only a link's hash is kept. */
export async function resumeResets(services: Services, log: FastifyBaseLogger): Promise<void> {
  const { awaitsMail, used, ownerId, createdAt } = resetLinks
  const waiting = await services.database.orm
    .update(resetLinks)
    .set({ awaitsMail: false })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, ownerId),
        eq(awaitsMail, true),
        eq(used, false),
        gt(createdAt, AN_HOUR_AGO),
      ),
    )
    .returning({ email: accounts.email })
  for (const email of new Set(waiting.map((one) => one.email)))
    sendInBackground(services, email, log)
}

function sendInBackground(services: Services, email: string, log: FastifyBaseLogger): void {
  sendResetLink(services, email, log).catch((error: Error) =>
    log.error({ cause: causeOf(error) }, 'A reset link could not be made.'),
  )
}

async function sendResetLink(
  { database, mailer, publicUrl }: Services,
  email: string,
  log: FastifyBaseLogger,
): Promise<void> {
  const account = await findByEmail(database, email)
  if (!account) return
  const token = await addResetLink(database, account.user)
  if (!token) return
  const link = `${publicUrl}${PAGES.newPassword}?token=${token}`
  await deliver(mailer, resetMail(account.user, link), log)
  await database.orm
    .update(resetLinks)
    .set({ awaitsMail: false })
    .where(eq(resetLinks.tokenHash, hashToken(token)))
}

/** Gives the link's token, or null if the address has changed: the old one may be a stranger's. */
export async function addResetLink(
  database: Database,
  { id, email }: User,
): Promise<string | null> {
  await database.orm.delete(resetLinks).where(lte(resetLinks.createdAt, AN_HOUR_AGO))
  return database.transactionFor(id, async (sql) => {
    await lockAccount(sql, id)
    if ((await findUser(sql, id)).email !== email) return null
    const token = newToken()
    await sql.orm
      .insert(resetLinks)
      .values({ tokenHash: hashToken(token), ownerId: id, awaitsMail: true })
    return token
  })
}

/** Null for a link that is unknown or more than an hour old. */
export async function findResetLink(
  sql: Sql,
  token: string,
): Promise<{ user: User; used: boolean } | null> {
  const [link] = await sql.orm
    .select()
    .from(resetLinks)
    .where(and(eq(resetLinks.tokenHash, hashToken(token)), gt(resetLinks.createdAt, AN_HOUR_AGO)))
  return link ? { user: await findUser(sql, link.ownerId), used: link.used } : null
}

/**
 * Sets the password, and ends the account's sessions and other links. A used link changes nothing,
 * but still gives true for the password that is in force, since a form can be sent twice.
 */
export async function resetPassword(
  database: Database,
  { id, email }: User,
  { token, password }: { token: string; password: string },
): Promise<boolean> {
  const passwordHash = await hashPassword(password)
  const tokenHash = hashToken(token)
  const isSetNow = await database.transactionFor(id, async (sql) => {
    const { orm } = sql
    await lockAccount(sql, id)
    const link = await findResetLink(sql, token)
    if (!link || link.used) return false
    await orm.update(accounts).set({ passwordHash }).where(eq(accounts.id, id))
    await orm.update(resetLinks).set({ used: true }).where(eq(resetLinks.tokenHash, tokenHash))
    await orm
      .delete(resetLinks)
      .where(and(eq(resetLinks.ownerId, id), ne(resetLinks.tokenHash, tokenHash)))
    await orm.delete(sessions).where(eq(sessions.ownerId, id))
    await forgetAttempts(sql, WRONG_PASSWORDS, email)
    return true
  })
  return isSetNow || (await checkCredentials(database, { email, password })) !== null
}
