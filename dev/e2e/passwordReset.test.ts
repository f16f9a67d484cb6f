import { smtpMailer } from '@broodbook/server/mail/index'
import { expect, it, vi } from 'vitest'
import { fill, shown, signIn, tap } from '../browser/device'
import { linkIn } from '../testing/api/mailbox'
import { newKeeper } from '../testing/keeper'
import { startInbox } from '../loopback/smtpInbox'
import { startWorld } from './support/world'

it('resets a password from the app, through a real mail and the server’s page', async () => {
  const inbox = await startInbox()
  const mailer = smtpMailer(inbox.url, 'Broodbook <mail@broodbook.example>')
  const { server, newDevice } = await startWorld({ mailer })
  const { email, http: oldPhone } = await newKeeper(server)

  const phone = await newDevice()
  await fill(phone, 'E-mail', email)
  await tap(phone, 'Forgot your password?')
  await tap(phone, 'Send reset link')
  await tap(phone, 'Back to sign-in')
  const { recipients, source } = await vi.waitUntil(() => inbox.mails[0], { timeout: 30_000 })
  expect(recipients).toEqual([email])
  expect(source).toContain('From: Broodbook <mail@broodbook.example>')

  const page = await phone.context().newPage()
  await page.goto(server.url + linkIn({ text: source }))
  await page.getByLabel('New password').fill('a fresh frame')
  await tap(page, 'Save password')
  await shown(page, 'Your password is changed').waitFor()
  await page.close()

  await signIn(phone, { email, password: 'a fresh frame' })
  expect((await oldPhone.get('/account')).status).toBe(401)
})
