import { createTransport } from 'nodemailer'

export interface Mail {
  to: string
  subject: string
  text: string
  html: string
}

export interface Mailer {
  send(mail: Mail): Promise<void>
}

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i

/** Whether a mail would cross a network, where anyone on the way could read its reset link. */
export function leavesThisMachine(url: string): boolean {
  return !LOOPBACK.test(new URL(url).hostname)
}

export function smtpMailer(url: string, from: string, requireTls = leavesThisMachine(url)): Mailer {
  // Given an address, Nodemailer takes its options from the address's query.
  const address = new URL(url)
  if (requireTls) {
    address.searchParams.set('requireTLS', 'true')
    address.searchParams.delete('ignoreTLS')
  }
  const transport = createTransport(address.href, { from })
  return { send: async (mail) => void (await transport.sendMail(mail)) }
}
