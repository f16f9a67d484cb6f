import { afterAll, expect, it } from 'vitest'
import { readBoxesOfHive } from '@/core/data'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

it('counts the supers that two phones put on while apart', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  await home.add('boxChange', { hiveId: h1.id, at: '2025-05-09T09:00:00.000Z', supersAdded: 1 })
  await yard.add('inspection', { hiveId: h1.id, at: '2025-05-02T09:00:00.000Z', supers: 1 })
  await yard.add('inspection', { hiveId: h1.id, at: '2025-05-16T09:00:00.000Z' })

  await syncBoth()

  const boxes = [yard, home].map((phone) => phone.write(({ db }) => readBoxesOfHive(db, h1.id)))
  expect(await Promise.all(boxes)).toMatchObject([{ supers: 2 }, { supers: 2 }])
})
