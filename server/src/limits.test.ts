import { picture, upload } from '@broodbook/dev/testing/api/photos'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { range } from 'es-toolkit'
import { afterAll, expect, it } from 'vitest'

const MIB = 1024 * 1024

const server = await startServer()
afterAll(server.stop)
const keeper = await newKeeper(server)

it.each([
  ['/auth/login', 1],
  ['/assistant', 8],
  ['/sync', 32],
])('refuses a body for %s above %i MiB by its stated length, unread', async (url, mib) => {
  const headers = {
    authorization: `Bearer ${keeper.token}`,
    'content-type': 'application/json',
    'content-length': mib * MIB + 1,
  }

  const reply = await server.app.inject({ method: 'POST', url, headers, payload: '{}' })

  expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large'])
})

it('takes a batch of 1,000 changes, each with a note of 10,000 characters', async () => {
  const changes = range(1000).map(() => creation('apiary', { notes: 'ü'.repeat(10_000) }))

  expect((await (await newKeeper(server)).sync(changes)).refused).toEqual([])
})

it('refuses a batch of 1,001 changes', async () => {
  const changes = range(1001).map(() => creation('apiary'))

  expect((await keeper.http.post('/sync', { changes })).status).toBe(413)
})

it.each([
  ['name', 61],
  ['notes', 10_001],
])('refuses an apiary’s %s of %i characters', async (name, length) => {
  const change = creation('apiary')
  change.fields[name] = 'x'.repeat(length)

  expect((await keeper.sync([change])).refused).toMatchObject([{ fields: { [name]: 'too_big' } }])
})

it('lets an account make 6,000 requests a minute', async () => {
  expect((await keeper.http.get('/account')).headers['x-ratelimit-limit']).toBe('6000')
})

it('refuses the 301st upload in a minute, for that account only', async () => {
  for (let sent = 0; sent < 300; sent++) await keeper.http.post('/media')

  const refused = await upload(keeper, picture())

  expect([refused.status, refused.data.code]).toEqual([429, 'too_many_requests'])
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0)
  expect((await upload(await newKeeper(server), picture())).status).toBe(200)
})

it.each([
  ['/sync', 32],
  ['/assistant', 8],
])('refuses millions of empty items for %s without parsing them', async (url, mib) => {
  // It breaks off, so a server that parsed it would answer 422.
  const body = Buffer.from(`{"changes":[${'{},'.repeat((mib * MIB) / 3 - 10)}`)

  const { status, data } = await keeper.http.post(url, body, {
    headers: { 'content-type': 'application/json' },
  })

  expect([status, data.message]).toEqual([413, 'A request holds at most 25000 items in one list.'])
})
