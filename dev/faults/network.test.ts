import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { chunk, once as onlyOnce, retry } from 'es-toolkit'
import { afterAll, describe, expect, it, onTestFinished } from 'vitest'
import { Unreachable } from '@/core/api'
import { apiaries, events, readGap, readSyncState } from '@/core/journal'
import { discardFailure, retryFailures } from '@/core/sync'
import { newKeeper } from '../testing/keeper'
import { creation } from '../testing/records'
import { startServer } from '../testing/server'
import { answering, atKbitPerSecond, beforeEachReply, overHttp } from './adapters'
import { phoneOf, twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

async function addressOf(listener: RequestListener) {
  const other = createServer(listener).listen(0, '127.0.0.1')
  await once(other, 'listening')
  onTestFinished(() => other.close().closeAllConnections())
  return `http://127.0.0.1:${(other.address() as AddressInfo).port}`
}

async function renameInTheYard() {
  const world = await twoPhones(server)
  await world.yard.write((writer) => writer.update('hive', world.h1.id, { name: 'Lime' }))
  return world
}

it.each([200, 401, 403])(
  'takes a Wi-Fi login page that answers %i as no signal',
  async (status) => {
    const { yard } = await renameInTheYard()
    const url = await addressOf((_request, response) =>
      response.writeHead(status).end('<h1>Log in</h1>'),
    )

    await expect(yard.sync({ url })).rejects.toBeInstanceOf(Unreachable)

    expect([await yard.countUnsent(), await yard.failures()]).toEqual([1, []])
  },
)

it('gives up on a request that hangs, and sends the change the next time', async () => {
  const { yard, home, h1, syncBoth } = await renameInTheYard()
  const url = await addressOf(() => undefined)

  const hanging = yard.sync({
    url,
    adapter: (config) => overHttp({ ...config, timeout: Number(config.timeout) / 1000 }),
  })
  await expect(hanging).rejects.toThrow('timeout of 90ms exceeded')
  await syncBoth()

  expect(await home.find('hive', h1.id)).toMatchObject({ name: 'Lime' })
})

it('keeps an edit made while the reply to the one before is on its way', async () => {
  const { yard, home, h1 } = await renameInTheYard()
  const renameAgain = () => yard.write((writer) => writer.update('hive', h1.id, { name: 'Oak' }))

  await yard.sync({ adapter: beforeEachReply(onlyOnce(renameAgain)) })
  await home.sync()

  expect(await home.find('hive', h1.id)).toMatchObject({ name: 'Oak' })
})

it.each([408, 429, 500, 503])('keeps a change waiting after a %i', async (status) => {
  const { yard } = await renameInTheYard()

  await expect(yard.sync({ adapter: answering(status) })).rejects.toMatchObject({ status })

  expect([await yard.countUnsent(), await yard.failures()]).toEqual([1, []])
})

describe('a request that the server refuses as a whole', () => {
  async function refuseRename() {
    const world = await renameInTheYard()
    const orchard = await world.home.add('apiary', { name: 'Orchard' })
    await world.home.sync()
    await world.yard.sync({ adapter: answering(413) })
    return { ...world, orchard, failures: await world.yard.failures() }
  }

  it('marks its changes failed, and does not stop the pull', async () => {
    const { yard, orchard, failures } = await refuseRename()

    expect(failures).toMatchObject([{ refusal: { code: 'request_refused' } }])
    expect(await yard.find('apiary', orchard.id)).toEqual(orchard)
  })

  it('can be tried again', async () => {
    const { yard, home, h1, failures, syncBoth } = await refuseRename()

    await yard.write((writer) => retryFailures(writer, failures))
    await syncBoth()

    expect(await home.find('hive', h1.id)).toMatchObject({ name: 'Lime' })
  })

  it('keeps a move into a new apiary when both are tried again', async () => {
    const { yard, home, h1, syncBoth } = await twoPhones(server)
    const { id: apiaryId } = await yard.add('apiary', { name: 'Orchard' })
    await yard.write((writer) => writer.update('hive', h1.id, { apiaryId }))
    await yard.sync({ adapter: answering(413) })

    await yard.write((writer) => retryFailures(writer, [{ id: apiaryId, kind: 'creation' }]))
    await syncBoth()

    expect(await home.find('hive', h1.id)).toMatchObject({ apiaryId })
  })

  it('puts a task back when the hive that it failed to move to is deleted', async () => {
    const { yard, h1, h2 } = await twoPhones(server)
    const task = await yard.add('task', { hiveId: h1.id })
    await yard.sync()
    await yard.write((writer) => writer.update('task', task.id, { hiveId: h2.id }))
    await yard.sync({ adapter: answering(413) })

    await yard.write((writer) => writer.remove('hive', h2.id))
    await yard.sync()

    expect(await yard.find('task', task.id)).toEqual(task)
  })

  it('gives way to the server’s record when it is discarded', async () => {
    const { yard, h1, failures } = await refuseRename()

    await yard.write((writer) => discardFailure(writer, failures[0]))
    await yard.sync()

    expect(await yard.find('hive', h1.id)).toMatchObject({ name: 'H1' })
  })
})

it('takes a first sync up at the page where it was cut off', async () => {
  const { keeper } = await twoPhones(server)
  await keeper.sync(Array.from({ length: 1000 }, () => creation('apiary')))
  const phone = await phoneOf(server, keeper)
  const pages: number[] = []
  const adapter = beforeEachReply(({ records }) => {
    if (pages.push(records.length) === 2) throw new Error('Cut off')
  })

  await expect(phone.sync({ adapter })).rejects.toThrow('Cut off')
  expect(await phone.read(readSyncState)).toMatchObject({
    progress: 1000 / 1003,
    lastSyncedAt: null,
  })
  expect(await phone.read(readGap)).toBe('unfetched')
  await phone.sync({ adapter })

  expect(await phone.read(readGap)).toBeNull()
  expect(pages).toEqual([1000, 3, 3])
  expect(await phone.read((db) => db.$count(apiaries))).toBe(1001)
})

describe('a first sync of 5,100 records', async () => {
  const keeper = await newKeeper(server)
  const records = Array.from({ length: 5100 }, () => creation('apiary'))
  for (const some of chunk(records, 1000)) await keeper.sync(some)

  it.each([
    ['asks for long pages after a quick one', 1000, [1000, 4000, 100]],
    ['keeps to short pages while they come slowly', 10_000, [1000, 1000, 1000, 1000, 1000, 100]],
  ])('%s', async (_what, tripMs, expected) => {
    const phone = await phoneOf(server, keeper)
    const pages: number[] = []
    const adapter = beforeEachReply((reply) => pages.push(reply.records.length))

    await phone.sync({ adapter }, () => Date.UTC(2026, 0) + pages.length * tripMs)

    expect(pages).toEqual(expected)
    expect(await phone.read((db) => db.$count(apiaries))).toBe(5100)
  })
})

it('takes a long page of nothing but deletes', async () => {
  const { keeper, yard, home, h1, syncBoth } = await twoPhones(server)
  const records = Array.from({ length: 5100 }, () => creation('event', { hiveId: h1.id }))
  for (const some of chunk(records, 1000)) await keeper.sync(some)
  await syncBoth()

  await home.write((writer) => writer.remove('hive', h1.id))
  await syncBoth()

  expect(await yard.read((db) => db.$count(events))).toBe(0)
})

describe('900 treatments at 40 kbit/s', () => {
  // The adapter does not wait, so each trip seems quick, and the phone keeps trying larger ones.
  const syncSlowly = (phone: Phone) =>
    retry(() => phone.sync({ adapter: atKbitPerSecond(40) }), { retries: 12 })

  async function treatInTheYard() {
    const world = await twoPhones(server)
    const treatments = Array.from({ length: 900 }, () =>
      creation('event', { hiveId: world.h1.id, kind: 'treatment', product: 'Apivar' }),
    )
    await world.yard.write((writer) => writer.createMany('event', treatments))
    return world
  }

  it('reach the server', async () => {
    const { yard } = await treatInTheYard()

    await syncSlowly(yard)

    expect(await yard.countUnsent()).toBe(0)
  })

  it('reach the other phone', async () => {
    const { yard, home } = await treatInTheYard()
    await yard.sync()

    await syncSlowly(home)

    expect(await home.read((db) => db.$count(events))).toBe(900)
  })
})
