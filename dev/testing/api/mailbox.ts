import { EventEmitter, once } from 'node:events'
import type { Mail, Mailer } from '@broodbook/server/mail/index'

export interface Mailbox extends Mailer {
  mails: Mail[]
  /** Call it before the request that sends the mail. */
  next(): Promise<Mail>
}

export function newMailbox(): Mailbox {
  const mails: Mail[] = []
  const arrivals = new EventEmitter()
  return {
    mails,
    next: async () => (await once(arrivals, 'mail'))[0],
    async send(mail) {
      mails.push(mail)
      arrivals.emit('mail', mail)
    },
  }
}

/** The path and query of the link in a mail's text. */
export function linkIn({ text }: Pick<Mail, 'text'>): string {
  return /^https:\/\/broodbook\.example(\S+)/m.exec(text)?.[1] ?? ''
}
