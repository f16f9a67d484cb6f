import { linkIn, newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { everythingStored } from '@broodbook/dev/testing/api/stored'
import { newGate, PATIENTLY } from '@broodbook/dev/testing/gate'
import { clientOf, newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import { afterAll, expect, it } from 'vitest'
import { addResetLink, requestReset, resumeResets } from './reset'
import { signIn } from './signIn'

const mailbox = newMailbox()
const server = await startServer({ mailer: mailbox })
afterAll(server.stop)
const { database } = server.services
const visitor = clientOf(server)

async function mailFor(email: string) {
  const [mail] = await Promise.all([mailbox.next(), visitor.post('/auth/reset', { email })])
  return mail
}

async function keeperWithLink() {
  const keeper = await newKeeper(server)
  return { ...keeper, link: linkIn(await mailFor(keeper.email)) }
}

function choose(link: string, password = 'a new password') {
  return visitor.post(link, new URLSearchParams({ password }))
}

async function signInStatus(email: string, password: string) {
  return (await visitor.post('/auth/login', { email, password })).status
}

it('swaps the old password for the new one', async () => {
  const { email, password, link } = await keeperWithLink()

  await choose(link)

  expect(await signInStatus(email, 'a new password')).toBe(200)
  expect(await signInStatus(email, password)).toBe(422)
})

it('mails a link after a restart that cut its mail off, and no other', async () => {
  await keeperWithLink()
  const { email } = await newKeeper(server)
  const cutOff = newGate()
  await requestReset({ ...server.services, mailer: { send: cutOff.pass } }, email, server.app.log)
  await expect.poll(() => cutOff.arrivals, PATIENTLY).toBe(1)
  const afterRestart = newMailbox()

  const [mail] = await Promise.all([
    afterRestart.next(),
    resumeResets({ ...server.services, mailer: afterRestart }, server.app.log),
  ])

  await choose(linkIn(mail))
  expect(await signInStatus(email, 'a new password')).toBe(200)
  expect(afterRestart.mails).toHaveLength(1)
})

it('signs out every phone', async () => {
  const { http, link } = await keeperWithLink()

  await choose(link)

  expect((await http.get('/account')).status).toBe(401)
})

it('gives no session to an old password that was being checked during the reset', async () => {
  const keeper = await keeperWithLink()
  const transactionFor: typeof database.transactionFor = (ownerId, work) =>
    choose(keeper.link).then(() => database.transactionFor(ownerId, work))

  expect(await signIn({ ...database, transactionFor }, keeper)).toBeNull()
})

it('makes no link for an address that was changed while it was being looked up', async () => {
  const { http, password } = await newKeeper(server)
  const lookedUp = (await http.get('/account')).data

  await http.post('/account/email', { email: 'corrected@example.org', password })

  expect(await addResetLink(database, lookedUp)).toBeNull()
})

it('lets a keeper back in who was shut out by wrong passwords', async () => {
  const { email, link } = await keeperWithLink()
  await Promise.all(range(26).map(() => signInStatus(email, 'a guess')))

  await choose(link)

  expect(await signInStatus(email, 'a new password')).toBe(200)
})

it('answers 202 to an unknown address, and sends it nothing', async () => {
  const reply = await visitor.post('/auth/reset', { email: 'nobody@example.org' })
  await keeperWithLink()

  expect([reply.status, reply.data]).toEqual([202, ''])
  expect(mailbox.mails.map(({ to }) => to)).not.toContain('nobody@example.org')
})

it('answers before it knows whether the address has an account', async () => {
  const reply = await database.transaction(async (sql) => {
    await sql.query('lock table accounts')
    return visitor.post('/auth/reset', { email: 'a@example.org' })
  })

  expect(reply.status).toBe(202)
})

it('does not store the token', async () => {
  const { link } = await keeperWithLink()

  expect(JSON.stringify(await everythingStored(server))).not.toContain(link.split('=')[1])
})

it('does not use a link up by opening it, or by a password that is too short', async () => {
  const { link } = await keeperWithLink()

  await visitor.get(link)
  expect((await choose(link, 'short')).data).toContain('Use 8 to 256 characters')

  expect((await choose(link)).status).toBe(200)
})

it('takes a link once, also when it is sent twice at the same moment', async () => {
  const { link } = await keeperWithLink()

  const replies = await Promise.all([choose(link), choose(link, 'another password')])

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404])
})

it('says to both halves of a double tap that the password is changed', async () => {
  const { link } = await keeperWithLink()

  const replies = await Promise.all([choose(link), choose(link)])

  for (const { data } of replies) expect(data).toContain('Your password is changed')
})

it('signs nobody out when the same form comes again later', async () => {
  const { email, link } = await keeperWithLink()
  await choose(link)
  const { data } = await visitor.post('/auth/login', { email, password: 'a new password' })

  expect((await choose(link)).data).toContain('Your password is changed')

  expect((await clientOf(server, data.token).get('/account')).status).toBe(200)
})

it('sets no second password with a used link', async () => {
  const { email, link } = await keeperWithLink()
  await choose(link)

  expect((await choose(link, 'another password')).data).toContain('This link no longer works')

  expect((await visitor.get(link)).status).toBe(404)
  expect(await signInStatus(email, 'a new password')).toBe(200)
})

it('ends the account’s other links', async () => {
  const { email, link } = await keeperWithLink()

  await choose(linkIn(await mailFor(email)))

  expect((await visitor.get(link)).data).toContain('This link no longer works')
})

it.each([
  [59, 200],
  [61, 404],
])('answers a link that is %i minutes old with %i', async (minutes, status) => {
  const { link } = await keeperWithLink()
  await database.query('update reset_links set created_at = now() - make_interval(mins => $1)', [
    minutes,
  ])

  expect((await choose(link)).status).toBe(status)
})

it('writes the mail and its page in the account’s language', async () => {
  const { http, email } = await newKeeper(server)
  await http.patch('/account', { locale: 'es' })

  const mail = await mailFor(email)

  expect(mail.subject).toBe('Restablece tu contraseña de Broodbook')
  expect((await visitor.get(linkIn(mail))).data).toContain('<h1>Elige una nueva contraseña</h1>')
})

it('keeps the link out of caches and referrers', async () => {
  const { headers } = await visitor.get((await keeperWithLink()).link)

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' })
})

it('sends a link from the web page too, for a keeper without the app', async () => {
  const { email } = await newKeeper(server)
  const arriving = mailbox.next()

  await visitor.post('/auth/reset/request', new URLSearchParams({ email }))

  expect((await arriving).to).toBe(email)
})
