import { eq } from 'drizzle-orm'
import { afterAll, expect, it } from 'vitest'
import { completeTask, readHiveSummaries } from '@/core/data'
import { tasks } from '@/core/journal'
import { startServer } from '../testing/server'
import { twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

it('keeps two hives that were given one name, and marks both', async () => {
  const { yard, home, apiary, syncBoth } = await twoPhones(server)
  for (const phone of [yard, home]) await phone.add('hive', { apiaryId: apiary.id, name: 'H3' })

  await syncBoth()

  const clashes = (await home.read(readHiveSummaries)).filter(({ nameClash }) => nameClash)
  expect(clashes.map(({ name }) => name)).toEqual(['H3', 'H3'])
})

it('shows the later of two open queens as current, and writes nothing to the other', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const later = await home.add('queen', { hiveId: h1.id, startedOn: '2025-06-02' })
  const earlier = await yard.add('queen', { hiveId: h1.id, startedOn: '2025-06-01' })

  await syncBoth()

  expect((await yard.read(readHiveSummaries))[0].queen?.id).toBe(later.id)
  expect(await home.find('queen', earlier.id)).toEqual(earlier)
})

it('makes one next task when both complete it, and the slower phone resets nothing', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const { id } = await home.add('task', { hiveId: h1.id, repeat: 'weekly' })
  const repeatsOn = (phone: Phone) =>
    phone.read((db) => db.select().from(tasks).where(eq(tasks.previousTaskId, id)))
  await syncBoth()
  await home.write((writer) => completeTask(writer, id))
  const [next] = await repeatsOn(home)
  await home.write((writer) => writer.update('task', next.id, { title: 'Add two supers' }))
  await yard.write((writer) => completeTask(writer, id))

  await syncBoth()

  expect(await repeatsOn(yard)).toMatchObject([{ title: 'Add two supers' }])
})

it('keeps all 16 photos when each phone adds 8 to one inspection', async () => {
  const { yard, home, h1, syncBoth } = await twoPhones(server)
  const { id } = await home.add('inspection', { hiveId: h1.id })
  await syncBoth()
  for (const phone of [yard, home]) {
    const photoKeys = Array.from({ length: 8 }, () => crypto.randomUUID())
    await phone.write((writer) => writer.update('inspection', id, { photoKeys }))
  }

  await syncBoth()

  expect((await home.find('inspection', id))?.photoKeys).toHaveLength(16)
})
