import { randomUUID } from 'node:crypto'
import { at, deletionOf, editOf, fieldsIn } from '@broodbook/dev/testing/changes'
import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { isDeletion } from '@broodbook/domain/sync'
import { afterAll, beforeEach, expect, it } from 'vitest'

const server = await startServer()
afterAll(() => server.stop())

const apiary = creation('apiary')
const hive = creation('hive', { apiaryId: apiary.id })
const queen = creation('queen', { hiveId: hive.id })
const observation = creation('queenObservation', { queenId: queen.id })
const deletion = deletionOf(hive, at('10:00'))
let keeper: Keeper

beforeEach(async () => {
  keeper = await newKeeper(server)
  await keeper.sync([apiary, hive, queen, observation])
})

it('leaves a bare marker for a hive and for all that was in it', async () => {
  await keeper.sync([deletion])

  const reply = await keeper.sync()

  for (const record of [hive, queen, observation]) {
    expect(fieldsIn(reply, record)).toEqual({ deletedAt: at('10:00') })
  }
})

it('purges the rows of the children', async () => {
  await keeper.sync([deletion])

  const rows = await server.services.database.query(
    'select from queen_observations where owner_id = $1',
    [keeper.id],
  )
  expect(rows).toEqual([])
})

it.each([
  ['the hive', editOf(hive, { flag: 'red' }, at('11:00'))],
  ['a grandchild', editOf(observation, { text: 'Limping' }, at('11:00'))],
])('refuses a delete when %s was changed later', async (_what, edit) => {
  const { cursor } = await keeper.sync([edit])

  const reply = await keeper.sync([deletion], cursor)

  expect(reply).toMatchObject({
    refused: [{ id: hive.id, code: 'changed_later' }],
    records: [{ fields: { name: 'H1' } }],
  })
})

it('refuses to delete an apiary that still has a hive', async () => {
  const reply = await keeper.sync([deletionOf(apiary, at('10:00'))])

  expect(reply.refused).toMatchObject([{ id: apiary.id, code: 'has_hives' }])
})

it('deletes an apiary and its last hive in one request', async () => {
  const reply = await keeper.sync([deletionOf(apiary, at('10:01')), deletion])

  expect(reply.records.filter(isDeletion)).toHaveLength(4)
})

it.each([
  ['a later edit', editOf(hive, { name: 'H2' }, at('11:00'))],
  ['the whole record, from a phone left in a drawer', hive],
])('does not bring a deleted hive back for %s', async (_what, change) => {
  await keeper.sync([deletion])

  const reply = await keeper.sync([change])

  expect(reply.refused).toMatchObject([{ id: hive.id, code: 'deleted' }])
  expect(fieldsIn(reply, hive)).toEqual(deletion.fields)
})

it('refuses a new record whose hive is deleted', async () => {
  await keeper.sync([deletion])

  const reply = await keeper.sync([creation('inspection', { hiveId: hive.id })])

  expect(reply.refused).toMatchObject([{ type: 'inspection', code: 'missing_parent' }])
})

it('takes a delete that another phone has made already', async () => {
  await keeper.sync([deletion])

  expect((await keeper.sync([deletionOf(hive, at('09:00'))])).refused).toEqual([])
})

it('judges a delete that does not say what it had seen by its request’s cursor', async () => {
  const { cursor } = await keeper.sync()
  const inspection = creation('inspection', { hiveId: hive.id })
  await keeper.sync([inspection])

  const reply = await keeper.sync([deletion], cursor)

  expect(reply.refused).toMatchObject([{ code: 'changed_later', unseen: [{ id: inspection.id }] }])
})

it('does not hold a request’s own writes against its delete, though it names no sender', async () => {
  const { cursor } = await keeper.sync()

  const reply = await keeper.sync([creation('inspection', { hiveId: hive.id }), deletion], cursor)

  expect(reply.refused).toEqual([])
})

it('does not hold a phone’s own write against its delete, though that is stamped later', async () => {
  const { cursor } = await keeper.sync()
  const phone = { cursor, sender: randomUUID() }
  const edit = editOf(observation, { text: 'Limping' }, at('11:00'))
  await keeper.http.post('/sync', { ...phone, changes: [edit] })

  const { data } = await keeper.http.post('/sync', { ...phone, changes: [deletion] })

  expect([data.refused, fieldsIn(data, observation)]).toEqual([[], deletion.fields])
})

it.each(['', 'yesterday'])(
  'takes a delete that had seen "%s" to have seen nothing',
  async (seen) => {
    const { cursor } = await keeper.sync()

    const reply = await keeper.sync([{ ...deletion, seen }], cursor)

    expect(reply.refused).toMatchObject([{ code: 'changed_later' }])
  },
)

it('lists what stopped a delete once, however often the request repeats it', async () => {
  await keeper.sync([editOf(queen, { markNumber: '7' }, at('11:00'))])

  const { refused } = await keeper.sync([deletion, deletion])

  expect(refused.map(({ unseen }) => unseen)).toEqual([
    [{ type: 'queen', id: queen.id }],
    undefined,
  ])
})
