import { randomUUID } from 'node:crypto'
import { afterAll, expect, it } from 'vitest'
import { inspections } from '@/core/journal'
import { retryFailures } from '@/core/sync'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

it('saves a refused record of 21 merged photos as a new one, with all of them', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const keys = Array.from({ length: 21 }, () => randomUUID())
  const { id } = await yard.add('inspection', { hiveId: h1.id, photoKeys: keys })
  await syncBoth()
  await home.write((writer) => writer.remove('inspection', id))
  await home.sync()
  await yard.write((writer) => writer.update('inspection', id, { note: 'Calm' }))
  await syncBoth()

  const failures = await yard.failures()
  await yard.write((writer) => retryFailures(writer, failures))
  await syncBoth()

  expect(await home.read((db) => db.select().from(inspections))).toMatchObject([
    { id: expect.not.stringMatching(id), note: 'Calm', photoKeys: keys },
  ])
})
