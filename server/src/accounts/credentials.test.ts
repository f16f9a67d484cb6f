import { randomUUID } from 'node:crypto'
import { linkIn, newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { clientOf, newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, describe, expect, it } from 'vitest'
import { changeEmail } from './credentials'
import { startSession } from './sessions'
import { countAttempt, WRONG_PASSWORDS } from './throttle'

const mailbox = newMailbox()
const server = await startServer({ mailer: mailbox })
afterAll(server.stop)
const { database } = server.services
const visitor = clientOf(server)

const newPassword = 'a new password'
const newAddress = () => `${randomUUID()}@example.org`

async function signInStatus(email: string, password: string) {
  return (await visitor.post('/auth/login', { email, password })).status
}

describe('a change of password', () => {
  it('swaps the old one for the new one', async () => {
    const { http, email, password } = await newKeeper(server)

    expect((await http.post('/account/password', { password, newPassword })).status).toBe(204)

    expect(await signInStatus(email, newPassword)).toBe(200)
    expect(await signInStatus(email, password)).toBe(422)
  })

  it('ends the account’s other sessions, and no more', async () => {
    const { id, http, password } = await newKeeper(server)
    const otherPhone = clientOf(server, await startSession(database, id))
    const neighbour = await newKeeper(server)

    await http.post('/account/password', { password, newPassword })

    expect((await otherPhone.get('/account')).data.code).toBe('unauthorized')
    expect((await http.get('/account')).status).toBe(200)
    expect((await neighbour.http.get('/account')).status).toBe(200)
  })

  it('refuses a short one', async () => {
    const { http, password } = await newKeeper(server)

    const { data } = await http.post('/account/password', { password, newPassword: 'short' })

    expect(data.fields).toEqual({ newPassword: 'password_too_short' })
  })
})

describe('a change of e-mail', () => {
  it('moves sign-in to the new address, as people type it', async () => {
    const { http, email, password } = await newKeeper(server)

    const { data } = await http.post('/account/email', { email: ' Anna@Example.org ', password })

    expect(data.email).toBe('anna@example.org')
    expect(await signInStatus('anna@example.org', password)).toBe(200)
    expect(await signInStatus(email, password)).toBe(422)
  })

  it('can be sent twice', async () => {
    const { http, password } = await newKeeper(server)
    const change = { email: newAddress(), password }
    await http.post('/account/email', change)

    expect((await http.post('/account/email', change)).status).toBe(200)
  })

  it('refuses another account’s address', async () => {
    const { http, password } = await newKeeper(server)
    const { email } = await newKeeper(server)

    const { status, data } = await http.post('/account/email', { email, password })

    expect([status, data.fields]).toEqual([422, { email: 'email_taken' }])
  })

  it('does not go through with a password that was replaced while it was being checked', async () => {
    const { id, http, password } = await newKeeper(server)
    const transactionFor: typeof database.transactionFor = (ownerId, work) =>
      http
        .post('/account/password', { password, newPassword })
        .then(() => database.transactionFor(ownerId, work))

    const changing = changeEmail({ ...database, transactionFor }, id, {
      email: newAddress(),
      password,
    })

    await expect(changing).rejects.toMatchObject({ fields: { password: 'wrong_credentials' } })
  })
})

describe.each(['/account/password', '/account/email'])('POST %s', (path) => {
  const withPassword = (password: string) => ({ password, newPassword, email: newAddress() })

  it('changes nothing for a wrong password', async () => {
    const { http, email, password } = await newKeeper(server)

    const { status, data } = await http.post(path, withPassword('a guess'))

    expect([status, data.fields]).toEqual([422, { password: 'wrong_credentials' }])
    expect(await signInStatus(email, password)).toBe(200)
  })

  it('shares the limit on wrong passwords with sign-in', async () => {
    const { http, email } = await newKeeper(server)
    for (let guess = 0; guess < 25; guess++) await countAttempt(database, WRONG_PASSWORDS, email)

    expect((await http.post(path, withPassword('a guess'))).status).toBe(429)
  })

  it('ends a reset link that was sent before', async () => {
    const { http, email, password } = await newKeeper(server)
    const [mail] = await Promise.all([mailbox.next(), visitor.post('/auth/reset', { email })])

    await http.post(path, withPassword(password))

    expect((await visitor.get(linkIn(mail))).status).toBe(404)
  })
})
