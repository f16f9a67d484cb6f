import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createDatabase, dropDatabase, urlOf } from '@broodbook/dev/postgres'
import { waitingForLocks } from '@broodbook/dev/testing/api/stored'
import { clientOf, newKeeper } from '@broodbook/dev/testing/keeper'
import { startProcess } from '@broodbook/dev/testing/process'
import { creation } from '@broodbook/dev/testing/records'
import { countBy, noop, range } from 'es-toolkit'
import { afterAll, describe, expect, it } from 'vitest'
import { openDatabase } from './database/database'

const place = {
  databaseName: `broodbook_test_${randomUUID().slice(0, 8)}`,
  mediaDir: await mkdtemp(join(tmpdir(), 'broodbook-media-')),
}
await createDatabase(place.databaseName)
const database = openDatabase(urlOf(place.databaseName))
const behindProxy = { TRUSTED_PROXIES: '127.0.0.1' }
const servers = await Promise.all([
  startProcess(place, behindProxy),
  startProcess(place, behindProxy),
])

afterAll(async () => {
  await Promise.all([...servers.map((server) => server.stop()), database.close()])
  await dropDatabase(place.databaseName)
  await rm(place.mediaDir, { recursive: true })
})

const keeperOn = ({ url }) => newKeeper({ url, services: { database } })
const isListening = (server) =>
  clientOf(server)
    .get('/health')
    .then(
      ({ status }) => status === 200,
      () => false,
    )

describe('two processes started together on an empty database', () => {
  /** Signs in 61 times, to each server in turn, and counts the statuses. */
  async function signIns(addressOf) {
    const send = (turn) =>
      clientOf(servers[turn % 2]).post(
        '/auth/login',
        {},
        { headers: { 'x-forwarded-for': addressOf(turn) } },
      )
    return countBy(await Promise.all(range(61).map(send)), ({ status }) => status)
  }

  it('run each migration once', async () => {
    const runs = await database.query(
      'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
    )

    expect(runs).toEqual([{ count: 1 }])
  })

  it('skip no change when both take syncs of one account at once', async () => {
    const keeper = await keeperOn(servers[0])
    const { cursor } = await keeper.sync([creation('apiary')])
    const clients = servers.map((server) => clientOf(server, keeper.token))

    await Promise.all(
      range(20).map((turn) => clients[turn % 2].post('/sync', { changes: [creation('apiary')] })),
    )

    expect((await clients[1].post('/sync', { cursor, changes: [] })).data.records).toHaveLength(20)
  })

  it('share one sign-in throttle', async () => {
    expect(await signIns(() => '127.0.2.1')).toEqual({ 422: 60, 429: 1 })
  })

  it('tell clients apart behind the proxy that the operator names', async () => {
    expect(await signIns((turn) => `127.0.3.${turn}`)).toEqual({ 422: 61 })
  })
})

it('finishes the sync under way on SIGTERM, and then exits cleanly', async () => {
  const server = await startProcess(place)
  const keeper = await keeperOn(server)

  const { syncing, stopping } = await database.transaction(async (sql) => {
    await sql.query('select from accounts where id = $1 for update', [keeper.id])
    const syncing = keeper.sync([creation('apiary')])
    await expect.poll(() => waitingForLocks(database), { timeout: 30_000 }).toHaveLength(1)
    const stopping = server.stop('SIGTERM')
    await expect.poll(() => isListening(server), { timeout: 30_000 }).toBe(false)
    return { syncing, stopping }
  })

  expect((await syncing).records).toHaveLength(1)
  expect(await stopping).toBe(0)
})

describe('on SIGTERM', () => {
  const connectTo = ({ url }) => connect(Number(new URL(url).port), '127.0.0.1').on('error', noop)

  /** Starts a request, and holds back its body of two bytes. */
  async function beginRequest(server) {
    const socket = connectTo(server)
    const headers = [
      'host: broodbook',
      'content-type: application/json',
      'content-length: 2',
      'expect: 100-continue',
    ]
    socket.write(`POST /auth/reset HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`)
    await once(socket, 'data')
    return socket
  }

  // The test would time out long before the hour is up.
  it('exits once its requests are done, though their connections are kept open', async () => {
    const server = await startProcess(place, { SHUTDOWN_SECONDS: '3600' })
    await once(connectTo(server), 'connect')
    const socket = await beginRequest(server)
    const stopping = server.stop()
    await expect.poll(() => isListening(server), { timeout: 30_000 }).toBe(false)

    socket.write('{}')

    expect(String(await once(socket, 'data'))).toContain('HTTP/1.1 422')
    expect(await stopping).toBe(0)
  })

  it('cuts off a stalled request after SHUTDOWN_SECONDS', async () => {
    const server = await startProcess(place, { SHUTDOWN_SECONDS: '1' })
    await beginRequest(server)

    expect(await server.stop()).toBe(0)
  })
})

it('names the setting when its photo folder cannot be written', async () => {
  const mediaDir = join(place.mediaDir, 'a file')
  await writeFile(mediaDir, '')

  await expect(startProcess({ ...place, mediaDir })).rejects.toThrow('Check MEDIA_DIR')
})

it('names the setting when its database does not exist', async () => {
  await expect(startProcess({ ...place, databaseName: 'broodbook_missing' })).rejects.toThrow(
    'Check DATABASE_URL',
  )
})
