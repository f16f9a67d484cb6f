import type { User } from '@broodbook/domain/accounts'
import type { FastifyBaseLogger } from 'fastify'
import type { Database, Sql } from '../database/database'
import { resetMail } from '../mail/resetMail'
import { PAGES } from '../pages/paths'
import type { Services } from '../services'
import { findByEmail, findUser, lockAccount } from './accounts'
import { hashPassword } from './passwords'
import { countAttempt, forgetAttempts, RESET_MAILS, WRONG_PASSWORDS } from './throttle'
import { hashToken, newToken } from './tokens'

/** Returns before the address is looked up, so neither reply nor timing tells if it is known. */
export async function requestReset(
  services: Services,
  email: string,
  log: FastifyBaseLogger,
): Promise<void> {
  await countAttempt(services.database, RESET_MAILS, email)
  sendResetLink(services, email).catch(({ code }: NodeJS.ErrnoException) =>
    // A mail server's own words can quote the mail, link and all.
    log.error({ code }, 'A reset mail could not be sent.'),
  )
}

async function sendResetLink(
  { database, mailer, publicUrl }: Services,
  email: string,
): Promise<void> {
  const account = await findByEmail(database, email)
  if (!account) return
  const token = newToken()
  await database.query(`delete from reset_links where created_at <= now() - interval '1 hour'`)
  await database.query('insert into reset_links (token_hash, owner_id) values ($1, $2)', [
    hashToken(token),
    account.user.id,
  ])
  await mailer.send(resetMail(account.user, `${publicUrl}${PAGES.newPassword}?token=${token}`))
}

/** Null for a link that is unknown, used or more than an hour old. */
export async function userOfResetLink(sql: Sql, token: string): Promise<User | null> {
  const [link] = await sql.query<{ ownerId: string }>(
    `select owner_id as "ownerId" from reset_links
     where token_hash = $1 and created_at > now() - interval '1 hour'`,
    [hashToken(token)],
  )
  return link ? findUser(sql, link.ownerId) : null
}

/** Ends all of the account's links and sessions. False if the link was used in the meantime. */
export async function resetPassword(
  database: Database,
  { id, email }: User,
  { token, password }: { token: string; password: string },
): Promise<boolean> {
  const passwordHash = await hashPassword(password)
  return database.transaction(async (sql) => {
    await lockAccount(sql, id)
    if (!(await userOfResetLink(sql, token))) return false
    await sql.query('update accounts set password_hash = $2 where id = $1', [id, passwordHash])
    await sql.query('delete from reset_links where owner_id = $1', [id])
    await sql.query('delete from sessions where owner_id = $1', [id])
    await forgetAttempts(sql, WRONG_PASSWORDS, email)
    return true
  })
}
