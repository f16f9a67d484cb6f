import { addDays } from 'date-fns/addDays'
import { inspections } from '@/core/journal'
import { expectShown, launch, phoneWithHive, pickDate, screen, tap, tapAll, type } from '../support'

const NOT_SAVED = 'Not saved. Check the marked fields.'

it('refuses an inspection that lies ahead', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tapAll('Queen seen: Yes', /^Today \d/)
  await pickDate('Date', addDays(new Date(), 2))

  await tapAll('Done', 'Save')

  await expectShown('This lies in the future')
  expect(await phone.read((db) => db.$count(inspections))).toBe(0)
})

describe('a queen of a year to come', () => {
  async function tryToSave() {
    const { phone, hive } = await phoneWithHive()
    await launch(phone, `/queen/new?hiveId=${hive.id}`)
    await type('Year', String(new Date().getFullYear() + 45))
    await tap('Save')
  }

  it('is refused', async () => {
    await tryToSave()

    await expectShown('This lies in the future')
  })

  it('is no longer "Not saved" once her year is corrected', async () => {
    await tryToSave()
    await expectShown(NOT_SAVED)

    await type('Year', '2024')

    expect(screen.queryByText(NOT_SAVED)).toBeNull()
  })
})

it('points out a second apiary of one name', async () => {
  const { phone } = await phoneWithHive()
  await launch(phone, '/apiary/new')

  await type('Name', 'north field ')

  await expectShown('You already have an apiary named North Field.')
})
