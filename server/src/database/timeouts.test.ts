import { startRelay } from '@broodbook/dev/loopback/postgresRelay'
import { urlOf } from '@broodbook/dev/postgres'
import { newGate, PATIENTLY } from '@broodbook/dev/testing/gate'
import { newKeeper } from '@broodbook/dev/testing/keeper'
import { creation } from '@broodbook/dev/testing/records'
import { startServer } from '@broodbook/dev/testing/server'
import { range, retry } from 'es-toolkit'
import { afterAll, describe, it } from 'vitest'
import { lockAccount } from '../accounts/accounts'
import { causeOf } from '../http/causeOf'
import { buildServer } from '../server'
import { openDatabase, type Database } from './database'
import { DatabaseUnavailable } from './failures'
import { openPool, POOL_SIZE } from './pool'

const SHORT_SECONDS = 4
const server = await startServer()
const url = urlOf(server.databaseName)
const opened: Database[] = []
afterAll(async () => {
  await Promise.all(opened.map((database) => database.close()))
  await server.stop()
})

/** Connects first, since on a busy machine that alone can outlast a short timeout. */
async function impatientDatabase(address = url) {
  const database = openDatabase(address, SHORT_SECONDS)
  opened.push(database)
  await retry(() => database.query('select 1'), 20)
  return database
}

async function serverOn(database) {
  const lines: string[] = []
  const app = await buildServer({
    ...server.services,
    database,
    log: { write: (line) => void lines.push(line) },
  })
  return {
    app,
    health: async () => (await app.inject('/health')).statusCode,
    log: () => lines.join(''),
  }
}

describe.concurrent('a wait for PostgreSQL', () => {
  it('ends when the process that froze with the account’s lock has lost it', async ({ expect }) => {
    const keeper = await newKeeper(server)
    const frozen = newGate()
    const otherProcess = await impatientDatabase()
    const itsSync = otherProcess.transaction((sql) => lockAccount(sql, keeper.id).then(frozen.pass))
    await expect.poll(() => frozen.arrivals, PATIENTLY).toBe(1)

    expect((await keeper.sync([creation('apiary')])).records).toHaveLength(1)

    frozen.open()
    await expect(itsSync).rejects.toMatchObject({ status: 503 })
  })

  it('ends for a lock that is never given up', async ({ expect }) => {
    const database = await impatientDatabase()
    await server.services.database.query('select pg_advisory_lock(1)')

    const failure = await database.query('select pg_advisory_lock(1)').catch((error) => error)

    expect(failure).toMatchObject({ status: 503, cause: { code: '55P03' } })
  })

  it('ends for a statement that goes on and on', async ({ expect }) => {
    const database = await impatientDatabase()
    const sleeping = `select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()`

    await expect(database.query('select pg_sleep(3600)')).rejects.toMatchObject({ status: 503 })
    await expect.poll(() => server.services.database.query(sleeping), PATIENTLY).toEqual([])
  })

  it('ends while PostgreSQL is frozen, and the server recovers with it', async ({
    expect,
    onTestFinished,
  }) => {
    const relay = await startRelay(url)
    onTestFinished(relay.stop)
    const database = await impatientDatabase(relay.url)
    const { health } = await serverOn(database)

    relay.isFrozen = true
    await expect(database.transaction((sql) => sql.query('select 1'))).rejects.toMatchObject({
      status: 503,
    })
    expect(await health()).toBe(503)

    relay.isFrozen = false
    await expect.poll(health, PATIENTLY).toBe(200)
  })
})

describe.concurrent('the log', () => {
  it('tells a login that PostgreSQL refused', async ({ expect }) => {
    const stranger = Object.assign(new URL(url), {
      username: 'broodbook_stranger',
      password: 'wrong',
    })
    const { health, log } = await serverOn(openDatabase(stranger.href))

    await expect
      .poll(() => health().then(log), PATIENTLY)
      .toMatch(/"cause":"28\w{3}: .*broodbook_stranger/)
  })

  it('tells a full pool', async ({ expect }) => {
    const pool = openPool(url, SHORT_SECONDS)
    const taken = await Promise.all(range(POOL_SIZE).map(() => retry(() => pool.connect(), 20)))

    const cause = await pool.connect().catch((error) => causeOf(new DatabaseUnavailable(error)))
    taken.forEach((client) => client.release())
    await pool.end()

    expect(cause).toContain('Every connection of the pool is in use.')
  })

  it('holds none of the values of a query that failed', async ({ expect }) => {
    const { app, log } = await serverOn(server.services.database)
    await server.services.database.query(`alter table accounts add check (email not like 'ana@%')`)

    const body = { email: 'ana@example.org', password: 'smoke and veil' }
    await app.inject({ method: 'POST', url: '/auth/signup', body })

    expect(log()).toContain('accounts_email_check')
    expect(log()).not.toContain(body.email)
  })
})
