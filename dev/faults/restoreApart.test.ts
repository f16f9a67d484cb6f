import { afterAll, expect, it } from 'vitest'
import { backUp } from '../simulation/backup'
import { startServer } from '../testing/server'
import { answering } from './adapters'
import { phoneOf, twoPhones, type Phone } from './phones'

const server = await startServer()
afterAll(() => server.stop())

async function backUpHarvest() {
  const world = await twoPhones(server)
  const { id } = await world.home.add('event', {
    hiveId: world.h1.id,
    kind: 'harvest',
    honeyKg: 200,
    note: 'Lime',
  })
  await world.syncBoth()
  return {
    ...world,
    id,
    restore: await backUp(server.services.database, world.keeper.id),
    remove: (phone: Phone) => phone.write((writer) => writer.remove('event', id)),
    type: (phone: Phone, note: string) =>
      phone.write((writer) => writer.update('event', id, { note })),
  }
}

it('keeps a harvest deleted that the backup brings back', async () => {
  const { yard, home, id, remove, restore, syncBoth } = await backUpHarvest()
  await remove(home)
  await home.sync()
  await restore()

  await syncBoth()

  expect([await home.find('event', id), await yard.find('event', id)]).toEqual([null, null])
})

it('keeps it deleted when a phone that had not heard of the delete sends it back first', async () => {
  const { yard, home, id, type, remove, restore, syncBoth } = await backUpHarvest()
  await type(home, 'Heather')
  await syncBoth()
  await remove(yard)
  await yard.sync()
  await restore()

  await syncBoth()

  expect([await home.find('event', id), await yard.countUnsent()]).toEqual([null, 0])
})

it('asks before it deletes again what another phone has worked on since the restore', async () => {
  const { yard, home, type, remove, restore, syncBoth } = await backUpHarvest()
  await type(home, 'Heather')
  await remove(yard)
  await yard.sync()
  await restore()

  await syncBoth()

  expect(await yard.failures()).toMatchObject([{ kind: 'deletion', fields: { note: 'Heather' } }])
})

it('lists an edit that the backup lacks, when the other phone deleted without it', async () => {
  const { yard, home, type, remove, restore, syncBoth } = await backUpHarvest()
  await type(yard, 'Heather')
  await yard.sync()
  await restore()
  await remove(home)

  await syncBoth()

  expect(await yard.failures()).toMatchObject([{ fields: { note: 'Heather' } }])
})

it('keeps the newest values of a record whose waiting delete is then refused', async () => {
  const { yard, home, id, type, remove, restore, syncBoth } = await backUpHarvest()
  await type(yard, 'Heather')
  await yard.sync()
  await remove(yard)
  await restore()
  await home.write((writer) => writer.update('event', id, { honeyKg: 20 }))

  await syncBoth()

  expect(await home.find('event', id)).toMatchObject({ note: 'Heather', honeyKg: 20 })
})

it('keeps both a note that the backup lacks and one typed since the restore', async () => {
  const { yard, home, id, type, restore, syncBoth } = await backUpHarvest()
  await type(yard, 'Heather')
  await yard.sync()
  await restore()
  await type(home, 'Clover')

  await syncBoth()

  const [lost] = await yard.lostTexts()
  expect([lost.text, (await home.find('event', id)).note].sort()).toEqual(['Clover', 'Heather'])
})

it('does not list the backup’s text that a keeper has typed over', async () => {
  const { yard, home, type, restore, syncBoth } = await backUpHarvest()
  await type(home, 'Heather')
  await syncBoth()
  await type(yard, 'Clover')
  await restore()

  await syncBoth()

  expect([await home.lostTexts(), await yard.lostTexts()]).toEqual([[], []])
})

it('lists a move that the backup lacks, into a hive that has been deleted since', async () => {
  const { yard, home, h2, id, restore, syncBoth } = await backUpHarvest()
  await yard.write((writer) => writer.update('event', id, { hiveId: h2.id }))
  await yard.sync()
  await restore()
  await home.write((writer) => writer.remove('hive', h2.id))

  await syncBoth()

  expect(await yard.failures()).toMatchObject([{ id, refusal: { code: 'missing_parent' } }])
})

it('keeps a refused text in its listed record, when the copy that follows it fails too', async () => {
  const { keeper, yard, home, id, type, remove, restore, syncBoth } = await backUpHarvest()
  const spare = await phoneOf(server, keeper)
  await spare.sync()
  await type(yard, 'Heather')
  await yard.sync({ adapter: answering(413) })
  await home.write((writer) => writer.update('event', id, { honeyKg: 20 }))
  await syncBoth()
  await restore()
  await remove(spare)
  await spare.sync()

  await syncBoth()

  expect(await yard.failures()).toMatchObject([{ fields: { note: 'Heather', honeyKg: 20 } }])
})

it.each(['earlier', 'later'])(
  'keeps two notes with a restore after each, the %s sent back first',
  async (first) => {
    const { yard, home, id, type, restore, syncBoth } = await backUpHarvest()
    const [earlier, later] = first === 'earlier' ? [home, yard] : [yard, home]
    await type(earlier, 'Heather')
    await earlier.sync()
    await restore()
    await type(later, 'Clover')
    await later.sync()
    await restore()

    await syncBoth()

    expect(await home.find('event', id)).toMatchObject({ note: 'Clover' })
    expect(await yard.lostTexts()).toMatchObject([{ text: 'Heather' }])
  },
)
