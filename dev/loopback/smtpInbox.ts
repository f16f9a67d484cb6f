import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { onTestFinished } from 'vitest'

export interface Inbox {
  url: string
  mails: { recipients: string[]; source: string }[]
}

/** Enough of quoted-printable to read a link: joins folded lines, and restores equals signs. */
function unfold(source: string): string {
  return source.replaceAll('=\r\n', '').replaceAll('=3D', '=')
}

/** A real SMTP server on loopback, for the length of one test. It first answers with `refusals`. */
export async function startInbox(refusals: number[] = []): Promise<Inbox> {
  const mails: Inbox['mails'] = []
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      const source = unfold(await text(stream))
      const responseCode = refusals.shift()
      if (responseCode) return accept(Object.assign(new Error('Not taken'), { responseCode }))
      mails.push({ recipients, source })
      accept()
    },
  })
  const listener = smtp.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  onTestFinished(() => new Promise<void>((closed) => smtp.close(closed)))
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, mails }
}
