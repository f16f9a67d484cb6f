import { afterAll, expect, it } from 'vitest'
import { readPortions, removeHive } from '@/core/data'
import { retryFailures } from '@/core/sync'
import { findLotTrace, readHoneyBook, readOffered } from '@/features/honey/queries'
import { lotValues, saveLot } from '@/features/honey/saveLot'
import { everywhere, honeyOnScreens, SEASON } from '../honey/screens'
import { startServer } from '../testing/server'
import { twoPhones } from './phones'

const server = await startServer()
afterAll(() => server.stop())

function makeLot(phone, lotNumber) {
  return phone.write(async (writer) => {
    const offered = await readOffered(writer.db, SEASON.from)
    const memberIds = offered.map(({ id }) => id)
    await saveLot(
      writer,
      { offered },
      lotValues.parse({ lotNumber, extractedOn: '2025-06-01', lotKg: 40, memberIds }),
    )
  })
}

it('counts the honey once when two phones put the same takes into two lots', async () => {
  const { yard, home, h1, h2, syncBoth } = await twoPhones(server)
  for (const { id } of [h1, h2]) await yard.add('honeyTake', { hiveId: id, supersTaken: 1 })
  await syncBoth()
  await makeLot(yard, 'A')
  await makeLot(home, 'B')

  await syncBoth()

  for (const phone of [yard, home]) expect(await phone.read(honeyOnScreens)).toEqual(everywhere(40))
  const { lots } = await yard.read((db) => readHoneyBook(db, SEASON))
  expect(lots.map(({ warnings }) => warnings).sort()).toEqual([[], ['empty']])
})

/** 90 kg from 1, 2 and 3 supers. */
async function shareLot() {
  const world = await twoPhones(server)
  const { home, apiary, h1, h2 } = world
  const h3 = await home.add('hive', { apiaryId: apiary.id, name: 'H3' })
  const lot = await home.add('honeyLot', { lotKg: 90 })
  for (const [index, { id }] of [h1, h2, h3].entries())
    await home.add('honeyTake', { hiveId: id, supersTaken: index + 1, lotId: lot.id })
  await world.syncBoth()
  const shareOfH3 = async () => (await home.read((db) => readPortions(db, { hiveIds: [h3.id] })))[0]
  return { ...world, lot, shareOfH3 }
}

it('keeps a hive’s share when two phones each delete another hive of its lot', async () => {
  const { yard, home, h1, h2, syncBoth, shareOfH3 } = await shareLot()
  await home.write((writer) => removeHive(writer, h1.id))
  await yard.write((writer) => removeHive(writer, h2.id))

  await syncBoth()

  expect((await shareOfH3()).kg).toBe(45)
})

it('leaves a lot whole when the delete of its hive is refused', async () => {
  const { yard, home, h1, lot, syncBoth, shareOfH3 } = await shareLot()
  await home.add('inspection', { hiveId: h1.id })
  await yard.write((writer) => removeHive(writer, h1.id))

  await syncBoth()

  expect((await shareOfH3()).kg).toBe(45)
  expect((await home.read((db) => findLotTrace(db, lot.id))).warnings).not.toContain('hiveDeleted')
})

it('keeps a hive’s share when another is deleted anyway, with a take that it got meanwhile', async () => {
  const { yard, home, h1, lot, syncBoth, shareOfH3 } = await shareLot()
  await home.add('honeyTake', { hiveId: h1.id, supersTaken: 3, lotId: lot.id })
  await yard.write((writer) => removeHive(writer, h1.id))
  await syncBoth()
  const refused = await yard.failures()

  await yard.write((writer) => retryFailures(writer, refused))
  await syncBoth()

  expect(await home.find('hive', h1.id)).toBeNull()
  expect((await shareOfH3()).kg).toBe(30)
})

it('gives a deleted hive’s part to the others on every phone', async () => {
  const { yard, home, h1, lot, syncBoth, shareOfH3 } = await shareLot()
  await home.write((writer) => removeHive(writer, h1.id))
  await syncBoth()

  await yard.write((writer) => writer.update('honeyLot', lot.id, { deletedHives: [] }))
  await syncBoth()

  expect((await shareOfH3()).kg).toBe(54)
})
