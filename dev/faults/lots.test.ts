import { afterAll, expect, it } from 'vitest'
import { readHoneyBook, readOffered } from '@/features/honey/queries'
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
