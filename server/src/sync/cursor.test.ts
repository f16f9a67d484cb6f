import { at, deletionOf } from '@broodbook/dev/testing/changes'
import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { afterAll, beforeEach, expect, it } from 'vitest'

const server = await startServer()
afterAll(() => server.stop())

let keeper: Keeper
beforeEach(async () => {
  keeper = await newKeeper(server)
})

const apiaries = (length: number) => Array.from({ length }, () => creation('apiary'))

it('brings what arrived since the cursor, however old its time', async () => {
  const { cursor } = await keeper.sync([creation('apiary', {}, at('10:00'))])
  const older = creation('apiary', {}, at('08:00'))
  await keeper.sync([older])

  expect((await keeper.sync([], cursor)).records).toMatchObject([older])
})

it('brings 1,250 records in two pages', async () => {
  await keeper.sync(apiaries(1000))
  await keeper.sync(apiaries(250))

  const first = await keeper.sync()
  const second = await keeper.sync([], first.cursor)

  expect([first.records.length, first.more, first.progress]).toEqual([1000, true, 0.8])
  expect([second.records.length, second.more, second.progress]).toEqual([250, false, 1])
})

it('misses nothing while other phones are writing', async () => {
  const pulled = new Set<string>()
  let cursor: string | null = null
  async function pull() {
    const reply = await keeper.sync([], cursor)
    for (const { id } of reply.records) pulled.add(id)
    cursor = reply.cursor
  }

  for (let round = 0; round < 5; round++) {
    await Promise.all([...apiaries(6).map((apiary) => keeper.sync([apiary])), pull().then(pull)])
  }
  await pull()

  expect(pulled.size).toBe(30)
})

it('pulls from the start on request, with no reset', async () => {
  const { cursor } = await keeper.sync(apiaries(2))

  const { data } = await keeper.http.post('/sync', { cursor, changes: [], fromStart: true })

  expect([data.records.length, data.reset]).toEqual([2, undefined])
})

it.each(['1.1.0123456789abcdef', '9.9.0', 'yesterday'])('resets the cursor %s', async (cursor) => {
  await keeper.sync(apiaries(1))

  expect((await keeper.sync([], cursor)).reset).toBe(true)
})

it('puts a delete off until the phone has sent back what it holds', async () => {
  const apiary = creation('apiary')
  await keeper.sync([apiary])

  const reply = await keeper.sync([deletionOf(apiary, at('10:00'))], '9.9.0')

  expect(reply).toMatchObject({ refused: [{ code: 'unknown_cursor' }], records: [apiary] })
})
