import { setTimeout as wait } from 'node:timers/promises'
import type { FastifyBaseLogger } from 'fastify'
import type { Mail, Mailer } from '.'

/** The last try comes after six minutes, when a server that greylists has relented. */
const RETRY_AFTER_MS = [2000, 10_000, 60_000, 300_000]

/** The steps at which the mail server has not seen the mail or its addressee. */
const CONNECTING = /^(CONN|EHLO|HELO|STARTTLS|AUTH)/

interface SmtpError extends Error {
  code?: string
  command?: string
  responseCode?: number
}

/** Sends a mail, tries again after a failure that may pass, and logs each failure's cause. */
export async function deliver(
  mailer: Mailer,
  mail: Mail,
  log: Pick<FastifyBaseLogger, 'error'>,
  [waitMs, ...laterWaitsMs] = RETRY_AFTER_MS,
): Promise<void> {
  await mailer.send(mail).catch(async ({ code, command, responseCode, message }: SmtpError) => {
    const willRetry = waitMs !== undefined && (responseCode ?? 0) < 500
    // Later on, a mail server's own words can quote the mail, link and all.
    const cause = CONNECTING.test(command ?? '') ? message : undefined
    log.error({ code, command, responseCode, cause, willRetry }, 'A mail could not be sent.')
    if (!willRetry) return

    // A server that is shutting down does not stay for the next try.
    await wait(waitMs, undefined, { ref: false })
    await deliver(mailer, mail, log, laterWaitsMs)
  })
}
