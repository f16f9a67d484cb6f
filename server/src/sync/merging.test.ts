import { randomUUID } from 'node:crypto'
import { at, deletionOf, editOf, fieldsIn } from '@broodbook/dev/testing/changes'
import { newKeeper, type Keeper } from '@broodbook/dev/testing/keeper'
import { creation, inDays } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import type { Change, SyncReply } from '@broodbook/domain/sync'
import { afterAll, beforeEach, describe, expect, it } from 'vitest'

const server = await startServer()
afterAll(() => server.stop())

const apiary = creation('apiary')
const hive = creation('hive', { apiaryId: apiary.id })
let keeper: Keeper

beforeEach(async () => {
  keeper = await newKeeper(server)
  await keeper.sync([apiary, hive])
})

it('gives back every type of record as it was sent', async () => {
  const queen = creation('queen', { hiveId: hive.id })
  const sent = [
    queen,
    creation('queenObservation', { queenId: queen.id }),
    creation('inspection', { hiveId: hive.id, weightKg: 9.97903214, note: 'Grüße 🐝' }),
    creation('event', { hiveId: hive.id, kind: 'feeding', amountKg: 0.5 }),
    creation('varroaCount', { hiveId: hive.id, points: [{ x: 0.25, y: 0.5 }] }),
    creation('task', { apiaryId: apiary.id }),
    creation('chatMessage'),
  ]
  await keeper.sync(sent)

  expect((await keeper.sync()).records).toMatchObject([apiary, hive, ...sent])
})

it('leaves empty the optional fields that a new record omits', async () => {
  const bare = editOf(creation('inspection'), { hiveId: hive.id, at: at('09:00') }, at('09:00'))

  const reply = await keeper.sync([bare])

  expect(fieldsIn(reply, bare)).toMatchObject({ broodPattern: null, note: '', photoKeys: [] })
})

it('takes an edit before its record, and a child before its parent', async () => {
  const h2 = creation('hive', { apiaryId: apiary.id })
  const changes = [
    editOf(h2, { name: 'H2' }, at('09:00')),
    creation('queen', { hiveId: h2.id }),
    h2,
  ]

  const reply = await keeper.sync(changes)

  expect([reply.refused, fieldsIn(reply, h2)?.name]).toEqual([[], 'H2'])
})

it('keeps a flag from one phone and an earlier rename from another', async () => {
  await keeper.sync([editOf(hive, { flag: 'red' }, at('10:00'))])
  await keeper.sync([editOf(hive, { name: 'H2' }, at('09:00'))])

  expect(fieldsIn(await keeper.sync(), hive)).toMatchObject({ flag: 'red', name: 'H2' })
})

it('answers a change that lost with the record that won', async () => {
  const { cursor } = await keeper.sync([editOf(hive, { name: 'Late' }, at('10:00'))])

  const reply = await keeper.sync([editOf(hive, { name: 'Early' }, at('09:00'))], cursor)

  expect(reply).toMatchObject({ refused: [], records: [{ fields: { name: 'Late' } }] })
})

it('answers a refused change with the record as it stands', async () => {
  const { cursor } = await keeper.sync()

  const reply = await keeper.sync([editOf(hive, { name: '' }, at('09:00'))], cursor)

  expect(fieldsIn(reply, hive)?.name).toBe('H1')
})

it('refuses one bad change and saves the others', async () => {
  const inspection = creation('inspection', { hiveId: hive.id })
  const bad = { ...inspection, fields: { ...inspection.fields, broodPattern: 6 } }

  const reply = await keeper.sync([bad, editOf(hive, { name: 'H2' }, at('09:00'))])

  expect(reply.refused).toMatchObject([{ id: bad.id, fields: { broodPattern: 'too_big' } }])
  expect(fieldsIn(reply, hive)?.name).toBe('H2')
})

it('changes nothing for a request sent twice', async () => {
  const first = await keeper.sync()

  const second = await keeper.sync([apiary, hive])

  expect(second).toMatchObject({ records: first.records, cursor: first.cursor })
})

it('takes a time in the future as its own now', async () => {
  const { cursor } = await keeper.sync()

  const reply = await keeper.sync([editOf(hive, { name: 'H2' }, inDays(1))], cursor)

  expect(reply.records).toMatchObject([{ updatedAt: reply.serverTime }])
})

describe('a batch that its sender repeats', () => {
  const sender = randomUUID()
  const send = async (changes: Change[]) =>
    (await keeper.http.post<SyncReply>('/sync', { changes, sender })).data

  it('is not refused for a delete that came in between', async () => {
    const rename = editOf(hive, { name: 'H2' }, at('09:00'))
    await send([rename])
    await keeper.sync([deletionOf(hive, at('10:00'))])

    expect((await send([rename])).refused).toEqual([])
  })

  it('does not win a second time by a clock that runs ahead', async () => {
    const rename = editOf(hive, { name: 'Ahead' }, inDays(1))
    const { serverTime } = await send([rename])
    await keeper.sync([editOf(hive, { name: 'In between' }, serverTime)])

    expect(fieldsIn(await send([rename]), hive)?.name).toBe('In between')
  })

  it('is recognised when it comes again in parts', async () => {
    const edits = [
      editOf(hive, { name: 'H2' }, at('09:00')),
      editOf(hive, { flag: 'red' }, at('09:01')),
    ]
    await send(edits)
    await keeper.sync([deletionOf(hive, at('10:00'))])
    await send(edits.slice(0, 1))

    expect((await send(edits.slice(1))).refused).toEqual([])
  })

  it('hears its refusal again', async () => {
    const orphan = creation('inspection')
    await send([orphan])

    expect((await send([orphan])).refused).toMatchObject([{ code: 'missing_parent' }])
  })
})
