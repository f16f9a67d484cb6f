import { startInbox } from '@broodbook/dev/loopback/smtpInbox'
import { describe, expect, it } from 'vitest'
import { leavesThisMachine, smtpMailer } from '.'
import { deliver } from './deliver'

const MAIL = { to: 'ana@example.org', subject: 'Reset', text: 'secret link', html: 'secret link' }

/** Delivers with two quick retries, and returns what was logged. */
async function deliverTo({ url }, requireTls?) {
  const logged: unknown[] = []
  const log = { error: (entry) => void logged.push(entry) }
  await deliver(smtpMailer(url, 'post@example.org', requireTls), MAIL, log, [1, 1])
  return logged
}

describe('TLS', () => {
  it.each([
    ['smtp://localhost:25', false],
    ['smtp://user:password@127.0.0.1', false],
    ['smtp://[::1]:25', false],
    ['smtp://mail.example.org:587', true],
    ['smtp://127.0.0.1.example.org', true],
    ['smtp://192.0.2.1', true],
  ])('is required of %s by default: %s', (url, required) => {
    expect(leavesThisMachine(url)).toBe(required)
  })

  it('keeps a mail from a server that offers no STARTTLS, and the log says so', async () => {
    const inbox = await startInbox()

    expect(await deliverTo(inbox, true)).toMatchObject([
      { code: 'ETLS', cause: expect.stringContaining('STARTTLS') },
    ])
    expect(inbox.mails).toEqual([])
  })
})

describe('a mail that the server', () => {
  it('puts off twice arrives at the third try', async () => {
    const inbox = await startInbox([451, 451])

    expect(await deliverTo(inbox)).toHaveLength(2)
    expect(inbox.mails).toHaveLength(1)
  })

  it('keeps putting off is given up', async () => {
    const logged = await deliverTo(await startInbox([451, 451, 451, 451]))

    expect(logged).toMatchObject([{ willRetry: true }, { willRetry: true }, { willRetry: false }])
  })

  it('refuses for good is logged by its code, and not sent again', async () => {
    const logged = await deliverTo(await startInbox([550]))

    expect(logged).toEqual([
      { code: 'EMESSAGE', command: 'DATA', responseCode: 550, willRetry: false },
    ])
  })
})
