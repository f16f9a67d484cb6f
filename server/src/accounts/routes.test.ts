import { everythingStored } from '@broodbook/dev/testing/api/stored'
import { clientOf, newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, describe, expect, it } from 'vitest'

const server = await startServer()
afterAll(server.stop)
const visitor = clientOf(server)
const password = 'smoke and veil'

describe('signing up', () => {
  it('gives a token for an account in the phone’s language', async () => {
    const { data } = await visitor.post('/auth/signup', {
      email: 'anna@example.org',
      password,
      locale: 'de',
    })

    const account = await clientOf(server, data.token).get('/account')

    expect(account.data).toMatchObject({
      email: 'anna@example.org',
      locale: 'de',
      unitWeight: 'kg',
    })
  })

  it('refuses an address that is taken, in any letter case', async () => {
    const { email } = await newKeeper(server)

    const reply = await visitor.post('/auth/signup', { email: email.toUpperCase(), password })

    expect([reply.status, reply.data.fields]).toEqual([422, { email: 'email_taken' }])
  })

  it('names each field that is wrong', async () => {
    const { data } = await visitor.post('/auth/signup', { email: 'anna', password: '1234567' })

    expect(data.fields).toEqual({ email: 'bad_email', password: 'password_too_short' })
  })

  it('stores an Argon2id hash, and neither the password nor the token', async () => {
    const { data } = await visitor.post('/auth/signup', { email: 'ben@example.org', password })

    const stored = JSON.stringify(await everythingStored(server))

    expect(stored).toContain('$argon2id$')
    expect(stored).not.toContain(password)
    expect(stored).not.toContain(data.token)
  })
})

describe('signing in and out', () => {
  it('takes the address in any letter case, with spaces around it', async () => {
    const { id, email } = await newKeeper(server)

    const { data } = await visitor.post('/auth/login', {
      email: ` ${email.toUpperCase()} `,
      password,
    })

    expect(data.user.id).toBe(id)
  })

  it('takes an accented password however the keyboard spells it', async () => {
    const email = 'chloe@example.org'
    await visitor.post('/auth/signup', { email, password: 'ruche Warr\u00e9' })

    const reply = await visitor.post('/auth/login', { email, password: 'ruche Warre\u0301' })

    expect(reply.status).toBe(200)
  })

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await newKeeper(server)

    const wrong = await visitor.post('/auth/login', { email, password: 'not this one' })
    const unknown = await visitor.post('/auth/login', { email: 'nobody@example.org', password })

    expect([wrong.status, wrong.data.fields]).toEqual([422, { password: 'wrong_credentials' }])
    expect([unknown.status, unknown.data]).toEqual([wrong.status, wrong.data])
  })

  it('ends only the token that signs out', async () => {
    const keeper = await newKeeper(server)
    const { data } = await visitor.post('/auth/login', { email: keeper.email, password })

    expect((await keeper.http.post('/auth/logout')).status).toBe(204)

    expect((await keeper.http.get('/account')).status).toBe(401)
    expect((await clientOf(server, data.token).get('/account')).status).toBe(200)
  })
})

describe('preferences', () => {
  it('keeps the changes of two phones that arrive together', async () => {
    const { http } = await newKeeper(server)

    await Promise.all([
      http.patch('/account', { locale: 'fr' }),
      http.patch('/account', { unitWeight: 'lb' }),
    ])

    expect((await http.get('/account')).data).toMatchObject({ locale: 'fr', unitWeight: 'lb' })
  })

  it('never leaves the moderate threshold above the high one', async () => {
    const { http } = await newKeeper(server)

    await http.patch('/account', { varroaModerateFrom: 8 })
    await http.patch('/account', { varroaHighAbove: 5 })

    expect((await http.get('/account')).data).toMatchObject({
      varroaModerateFrom: 5,
      varroaHighAbove: 5,
    })
  })

  it.each([
    [{ inspectionIntervalDays: 6 }, { inspectionIntervalDays: 'too_small' }],
    [{ inspectionIntervalDays: 61 }, { inspectionIntervalDays: 'too_big' }],
    [{ varroaModerateFrom: 8, varroaHighAbove: 5 }, { varroaHighAbove: 'below_moderate' }],
  ])('refuses %o', async (changed, fields) => {
    const { http } = await newKeeper(server)

    expect((await http.patch('/account', changed)).data.fields).toEqual(fields)
  })

  it('changes nothing but preferences', async () => {
    const { http, id, email } = await newKeeper(server)

    await http.patch('/account', { id: 'another', email: 'other@example.org' })

    expect((await http.get('/account')).data).toMatchObject({ id, email })
  })
})
