import { newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { startServer } from '@broodbook/dev/testing/server'
import { countBy, range } from 'es-toolkit'
import type { InjectOptions } from 'fastify'
import { afterAll, beforeEach, expect, it } from 'vitest'
import { buildServer } from '../server'

const server = await startServer({ mailer: newMailbox() })
afterAll(server.stop)
const { query } = server.services.database
beforeEach(async () => void (await query('delete from attempts')))

const { email, password } = await newKeeper(server)
const guess = { email, password: 'a guess' }

function post(url: string, body: object, options: InjectOptions = {}) {
  return server.app.inject({ method: 'POST', url, body, ...options })
}

/** Sends so many requests at once, and counts their statuses. */
async function statusesOf(times: number, send: (turn: number) => ReturnType<typeof post>) {
  return countBy(await Promise.all(range(times).map(send)), ({ statusCode }) => statusCode)
}

it.each(['/auth/signup', '/auth/login', '/auth/reset', '/auth/reset/request', '/delete-account'])(
  'takes 60 posts a minute to %s from one address',
  async (url) => {
    expect(await statusesOf(61, () => post(url, {}))).toEqual({ 422: 60, 429: 1 })
  },
)

it('leaves other addresses alone', async () => {
  await statusesOf(61, () => post('/auth/login', {}))

  const reply = await post('/auth/login', { email, password }, { remoteAddress: '127.0.0.2' })

  expect(reply.statusCode).toBe(200)
})

it('does not take a client’s own word for its address', async () => {
  const claiming = (turn: number) => ({ headers: { 'x-forwarded-for': `127.0.1.${turn}` } })

  expect(await statusesOf(61, (turn) => post('/auth/login', {}, claiming(turn)))).toEqual({
    422: 60,
    429: 1,
  })
})

it('checks 25 wrong passwords for one e-mail, from however many addresses at once', async () => {
  const statuses = await statusesOf(30, (turn) =>
    post('/auth/login', guess, { remoteAddress: `127.0.1.${turn}` }),
  )

  expect(statuses).toEqual({ 422: 25, 429: 5 })
})

it('does not count right passwords against an e-mail', async () => {
  await statusesOf(20, () => post('/auth/login', { email, password }))

  expect(await statusesOf(20, () => post('/auth/login', { email, password }))).toEqual({ 200: 20 })
})

it('counts wrong passwords on the deletion page with those at sign-in', async () => {
  await statusesOf(25, () => post('/auth/login', guess))

  const page = await post('/delete-account', { ...guess, confirmation: 'DELETE' })

  expect(page.statusCode).toBe(429)
  expect(page.body).toContain('<h1>Too many attempts</h1>')
})

it.each([
  ['a known', email],
  ['an unknown', 'nobody@example.org'],
])('takes 5 reset requests for %s e-mail', async (_which, address) => {
  expect(await statusesOf(6, () => post('/auth/reset', { email: address }))).toEqual({
    202: 5,
    429: 1,
  })
})

it('holds on a second server with the same database', async () => {
  await statusesOf(5, () => post('/auth/reset', { email }))
  const second = await buildServer(server.services)

  const reply = await second.inject({ method: 'POST', url: '/auth/reset', body: { email } })

  expect(reply.json().code).toBe('too_many_requests')
})

it('says how long to wait', async () => {
  await statusesOf(5, () => post('/auth/reset', { email }))

  const reply = await post('/auth/reset', { email })

  expect(Math.ceil(Number(reply.headers['retry-after']) / 60)).toBe(15)
})

it('starts afresh and clears the old rows when their time is up', async () => {
  await statusesOf(6, () => post('/auth/reset', { email }))
  await post('/auth/login', guess)
  await query(`update attempts set ends_at = ends_at - interval '15 minutes'`)

  expect((await post('/auth/reset', { email })).statusCode).toBe(202)
  expect(await query('select count from attempts')).toEqual([{ count: 1 }, { count: 1 }])
})
