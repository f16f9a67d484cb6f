import { randomUUID } from 'node:crypto'
import { busyKeeper, oneOfEach } from '@broodbook/dev/testing/api/busyKeeper'
import { examplesFor } from '@broodbook/dev/testing/api/examples'
import { requestFor, routesOf, validInput } from '@broodbook/dev/testing/api/routes'
import { storedAbout } from '@broodbook/dev/testing/api/stored'
import { deletionOf } from '@broodbook/dev/testing/changes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, describe, expect, it } from 'vitest'

const OPEN = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/reset',
  'GET /auth/reset/request',
  'POST /auth/reset/request',
  'GET /auth/reset/password',
  'POST /auth/reset/password',
  'GET /operator',
  'GET /privacy',
  'GET /delete-account',
  'POST /delete-account',
]
const PRIVATE_WORDS = 'Behind the old mill'

const server = await startServer()
afterAll(server.stop)

const signedInRoutes = routesOf(server.app).filter(({ name }) => !OPEN.includes(name))
const owner = await busyKeeper(server, PRIVATE_WORDS)
const ownersThings = await storedAbout(server, owner)
const ownersIds = new Set(JSON.stringify(ownersThings).match(/\w{8}(-\w{4}){3}-\w{12}/g))
// Rows are told apart by this id, so a stranger's own record must not carry it.
ownersIds.delete(owner.id)

it('finds the routes by itself', () => {
  expect(signedInRoutes.map(({ name }) => name)).toContain('GET /media/{key}')
})

describe.each(signedInRoutes)('$name', (route) => {
  const input = validInput(route, examplesFor(owner, owner.recordId))

  it.each([undefined, 'not-a-token'])('answers 401 to the token %s', async (token) => {
    const reply = await server.app.inject(requestFor(route, input, token))

    expect([reply.statusCode, reply.json().code]).toEqual([401, 'unauthorized'])
  })

  it('takes another account’s ids for ids that do not exist', async () => {
    async function askAsStranger(id: string) {
      const stranger = await newKeeper(server)
      await stranger.http.post('/devices/link', { email: stranger.email, password: 'any' })
      const asked = validInput(route, examplesFor(stranger, id))
      return server.app.inject(requestFor(route, asked, stranger.token))
    }
    const unknown = await askAsStranger(randomUUID())

    for (const id of ownersIds) {
      const { statusCode, body } = await askAsStranger(id)
      expect(statusCode).toBe(route.path.includes('{') ? 404 : unknown.statusCode)
      expect(body).not.toMatch(new RegExp(`${PRIVATE_WORDS}|${owner.email}`))
    }
    expect(await storedAbout(server, owner)).toEqual(ownersThings)
  })
})

it('lets no stranger’s delete reach the owner’s records', async () => {
  const stranger = await newKeeper(server)
  const sameIds = oneOfEach(owner.recordId, 'Mine now')
  await stranger.sync(sameIds)

  await stranger.sync(sameIds.map((record) => deletionOf(record)))

  expect(await storedAbout(server, owner)).toEqual(ownersThings)
})

it('lets no stranger add a record to the owner’s hive', async () => {
  const stranger = await newKeeper(server)

  const { refused } = await stranger.sync([creation('inspection', { hiveId: owner.recordId })])

  expect(refused).toMatchObject([{ code: 'missing_parent' }])
})
