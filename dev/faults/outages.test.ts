import { MAX_CHANGES } from '@broodbook/domain/sync'
import pg from 'pg'
import { afterAll, expect, it, onTestFinished } from 'vitest'
import { inspections } from '@/core/journal'
import { administer, urlOf } from '../postgres'
import { startProcess } from '../testing/process'
import { creation } from '../testing/records'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

const ITS_CONNECTIONS = `from pg_stat_activity where datname = '${server.databaseName}'`

/** Holds a sync up after it has written its records and before it commits, and strikes then. */
async function inMidSync(sync: () => Promise<void>, strike: () => Promise<unknown>) {
  const blocker = new pg.Client(urlOf(server.databaseName)).on('error', () => undefined)
  await blocker.connect()
  await blocker.query('begin; lock table commits in share mode')
  const outcome = sync().catch((error: unknown) => error)
  await expect
    .poll(() => administer(`select ${ITS_CONNECTIONS} and wait_event_type = 'Lock'`), {
      timeout: 60_000,
    })
    .toHaveLength(1)
  await strike()
  await blocker.end()
  return outcome
}

it('loses and doubles nothing when the server is killed in mid-sync', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const records = Array.from({ length: MAX_CHANGES + 200 }, () =>
    creation('inspection', { hiveId: h1.id }),
  )
  await yard.write((writer) => writer.createMany('inspection', records))
  const doomed = await startProcess(server)
  onTestFinished(() => void doomed.stop('SIGKILL'))

  const error = await inMidSync(
    () => yard.sync({ url: doomed.url }),
    () => doomed.stop('SIGKILL'),
  )
  expect([error instanceof Error, await yard.countUnsent()]).toEqual([true, 1200])
  await syncBoth()

  expect(await home.read((db) => db.$count(inspections))).toBe(1200)
})

it('answers 503 while PostgreSQL drops its connections, then recovers with nobody signed out', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const inspection = await yard.add('inspection', { hiveId: h1.id })
  const allowConnections = (allowed: boolean) =>
    administer(`alter database ${server.databaseName} allow_connections ${allowed}`)

  const error = await inMidSync(yard.sync, async () => {
    await allowConnections(false)
    await administer(
      `select pg_terminate_backend(pid, 10000) ${ITS_CONNECTIONS} and state <> 'idle in transaction'`,
    )
  })
  expect(error).toMatchObject({ status: 503 })
  await expect(yard.sync()).rejects.toMatchObject({ status: 503 })
  await allowConnections(true)
  await syncBoth()

  expect(await home.find('inspection', inspection.id)).toEqual(inspection)
})
