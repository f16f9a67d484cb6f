import { eq } from 'drizzle-orm'
import { afterAll, expect, it } from 'vitest'
import { skipPasses, undoAct } from '@/core/data'
import { events } from '@/core/journal'
import { givePass, inAugust, readPlan, startSeries, taskOfPass } from '../testing/series'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

async function shareSeries() {
  const world = await twoPhones(server)
  const hives = [world.h1, world.h2]
  await world.home.write((writer) => startSeries(writer, hives))
  await world.syncBoth()
  return {
    ...world,
    give: (phone, details) =>
      phone.write((writer) => givePass(writer, 2, hives, { at: inAugust(7), ...details })),
    secondPasses: () => world.home.read((db) => db.select().from(events).where(eq(events.pass, 2))),
  }
}

it('records a pass once when two phones tick it, and keeps the note of the later one', async () => {
  const { yard, home, give, syncBoth, secondPasses } = await shareSeries()
  await give(home)
  await give(yard, { note: 'Windy' })

  await syncBoth()

  expect(await secondPasses()).toMatchObject([{ note: 'Windy' }, { note: 'Windy' }])
  expect((await home.read(readPlan))[0]).toBe('08-12 Pass 3, North Field')
  expect(await yard.failures()).toEqual([])
})

it('keeps a pass that one phone recorded and the other skipped', async () => {
  const { yard, home, give, syncBoth, secondPasses } = await shareSeries()
  const task = await yard.read((db) => taskOfPass(db, 2))
  const actId = await give(home)
  await yard.write((writer) => skipPasses(writer, [task]))

  await syncBoth()

  expect(await secondPasses()).toHaveLength(2)
  expect((await yard.find('task', task.id)).doneActId).toBe(actId)
})

it('lists a pass that was recorded while another phone recorded and undid it', async () => {
  const { yard, home, give, syncBoth } = await shareSeries()
  const actId = await give(home)
  await home.sync()
  await home.write((writer) => undoAct(writer, { actId }))
  await give(yard)

  await syncBoth()

  const pass = { fields: { product: 'Oxalic acid', pass: 2 } }
  expect(await yard.failures()).toMatchObject([pass, pass])
})
