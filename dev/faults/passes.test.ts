import { eq } from 'drizzle-orm'
import { afterAll, describe, expect, it } from 'vitest'
import { moveHives, skipPasses, startAct, undoAct } from '@/core/data'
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

describe('a hive that moves during its series', () => {
  const REST = ['08-06 Pass 2', '08-11 Pass 3', '08-16 Pass 4', '08-30 Recount']

  async function withHeath(world) {
    const heath = await world.home.add('apiary', { name: 'Heath' })
    await world.syncBoth()
    const details = { at: inAugust(2) }
    return {
      ...world,
      move: (phone) =>
        phone.write((writer) => moveHives(startAct(writer), [world.h1], heath.id, details)),
      planThere: async () =>
        (await world.yard.read(readPlan)).flatMap((task) => /(.*), Heath/.exec(task)?.[1] ?? []),
    }
  }

  it('gets its tasks though the moving phone had not heard of the series', async () => {
    const { yard, home, h1, h2, move, planThere, syncBoth } = await withHeath(
      await twoPhones(server),
    )
    await home.write((writer) => startSeries(writer, [h1, h2]))
    await move(yard)

    await syncBoth()
    await yard.sync()

    expect(await planThere()).toEqual(REST)
  })

  it('gets them once when both phones move it', async () => {
    const { yard, home, move, planThere, syncBoth } = await withHeath(await shareSeries())
    await move(home)
    await move(yard)

    await syncBoth()

    expect(await planThere()).toEqual(REST)
  })

  it('gets none for a pass that the moving phone had skipped', async () => {
    const { yard, move, planThere, syncBoth } = await withHeath(await shareSeries())
    await yard.write(async (writer) => skipPasses(writer, [await taskOfPass(writer.db, 2)]))
    await move(yard)

    await syncBoth()
    await yard.sync()

    expect(await planThere()).toEqual(REST.slice(1))
  })
})
