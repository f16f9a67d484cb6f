import { busyKeeper, oneOfEach } from '@broodbook/dev/testing/api/busyKeeper'
import { examplesFor } from '@broodbook/dev/testing/api/examples'
import { newMailbox } from '@broodbook/dev/testing/api/mailbox'
import { oddValue, spoiled } from '@broodbook/dev/testing/api/oddValues'
import { requestFor, routesOf, validInput } from '@broodbook/dev/testing/api/routes'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { mapValues } from 'es-toolkit'
import fc from 'fast-check'
import { afterAll, expect, it } from 'vitest'

const RUNS = { seed: 5, numRuns: 100 }

const server = await startServer({ mailer: newMailbox() })
afterAll(server.stop)

function someOdd(parameters: Record<string, unknown>) {
  return fc.record(mapValues(parameters, (value) => fc.oneof(fc.constant(value), oddValue)))
}

it.each(routesOf(server.app))('$name answers no odd value with a 500', async (route) => {
  const keeper = await busyKeeper(server)
  const valid = validInput(route, { ...examplesFor(keeper, keeper.recordId), id: keeper.deviceId })
  const inputs = fc.record({
    path: someOdd(valid.path),
    query: someOdd(valid.query),
    body: spoiled(valid.body),
  })

  await fc.assert(
    fc.asyncProperty(inputs, async (input) => {
      // A throttled request would never reach the code that is being tried.
      await server.services.database.query('delete from attempts')
      const reply = await server.app.inject(requestFor(route, input, keeper.token))
      expect(reply.statusCode).toBeLessThan(500)
    }),
    RUNS,
  )
})

it('saves the good change in a batch, whatever is odd about its neighbour', async () => {
  const keeper = await busyKeeper(server)
  const edits = oneOfEach(keeper.recordId, 'Old Orchard')

  await fc.assert(
    fc.asyncProperty(fc.oneof(...edits.map(spoiled)), async (odd) => {
      const good = creation('apiary')
      const { records } = await keeper.sync([odd, good])
      expect(records.map(({ id }) => id)).toContain(good.id)
    }),
    RUNS,
  )
})

it.each([
  ['a NUL', { notes: 'a\0b' }, { notes: 'bad_text' }],
  ['half a surrogate pair', { notes: '\ud83d' }, { notes: 'bad_text' }],
  ['the year 9999', { createdAt: '9999-01-01T00:00:00.000Z' }, { createdAt: 'bad_date' }],
  ['a latitude of 1e308', { lat: 1e308, lon: 0 }, { lat: 'too_big' }],
])('names the field when it refuses %s', async (_what, odd, fields) => {
  const keeper = await newKeeper(server)
  const change = creation('apiary')

  const { refused } = await keeper.sync([{ ...change, fields: { ...change.fields, ...odd } }])

  expect(refused).toMatchObject([{ code: 'invalid', fields }])
})

it.each([
  [422, 'broken JSON', 'application/json', '{"email":'],
  [422, 'a type that it does not read', 'application/xml', '<email/>'],
  [413, 'JSON nested 100,000 deep', 'application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
])('answers %i to %s', async (status, _what, type, payload) => {
  const headers = { 'content-type': type }

  const reply = await server.app.inject({ method: 'POST', url: '/auth/login', headers, payload })

  expect([reply.statusCode, reply.json().code]).toEqual([
    status,
    status === 413 ? 'too_large' : 'invalid',
  ])
})
