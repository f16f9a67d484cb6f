import { events } from '@/core/journal'
import {
  expectShown,
  launch,
  phoneWithHive,
  pick,
  pickDate,
  saved,
  screen,
  tap,
  tapAll,
  type,
} from '../support'

async function newEvent(kind, preferences) {
  const { phone, hive } = await phoneWithHive(preferences)
  await launch(phone, `/hive/${hive.id}`)
  await tapAll('Add event', kind)
  return phone
}

async function openFeeding(fields) {
  const { phone, hive } = await phoneWithHive()
  const syrup = { kind: 'feeding', feedType: 'heavySyrup', amountKg: 3.325 }
  const { id } = await phone.add('event', { hiveId: hive.id, ...syrup, ...fields })
  await launch(phone, `/event/${id}`)
  return phone
}

describe('"1,200" in English', () => {
  it('is twelve hundred', async () => {
    await newEvent('Harvest', { unitWeight: 'lb' })

    await type('Honey', '1,200')
    await tap('Save')

    await expectShown('1,200 lb')
  })

  it('is 1.2 for a keeper who says so', async () => {
    const phone = await newEvent('Harvest')

    await type('Honey', '1,200')
    await tapAll('Which do you mean?: 1.2 kg', 'Save')

    expect(await saved(phone)).toMatchObject([{ fields: { honeyKg: 1.2 } }])
  })
})

it('asks before it gives one hive 500 kg of pollen patty', async () => {
  const phone = await newEvent('Feeding')
  phone.dialogs.answer = false
  await pick('Feed', 'Pollen patty')
  await type('Amount', '500')

  await tap('Save')

  expect(phone.dialogs.asked).toMatchObject([{ title: 'Amount: 500 kg?' }])
  expect(await phone.read((db) => db.$count(events))).toBe(0)
})

describe('syrup', () => {
  it('starts in the keeper’s unit of volume', async () => {
    await newEvent('Feeding', { unitWeight: 'lb', unitVolume: 'gal' })
    await pick('Feed', 'Heavy syrup (2:1)')

    await type('Amount', '2')
    await tap('Save')

    await expectShown('2 gal · Heavy syrup (2:1)')
  })

  it('keeps a figure that was typed before kg was tapped, and shows it so', async () => {
    await newEvent('Feeding')
    await pick('Feed', 'Heavy syrup (2:1)')

    await type('Amount', '2.5')
    await tapAll('Measured in: kg', 'Save')

    await expectShown('2.5 kg · Heavy syrup (2:1)')
  })

  it('stays by weight when its strength is corrected before the amount is typed', async () => {
    await newEvent('Feeding')
    await pick('Feed', 'Light syrup (1:1)')
    await tap('Measured in: kg')

    await pick('Feed', 'Heavy syrup (2:1)')
    await type('Amount', '5')
    await tap('Save')

    await expectShown('5 kg · Heavy syrup (2:1)')
  })

  it('is totalled for an apiary in the unit that was typed', async () => {
    const { phone, hive } = await phoneWithHive({ unitWeight: 'lb', unitVolume: 'gal' })
    await phone.add('hive', { apiaryId: hive.apiaryId, name: 'H2' })
    await launch(phone, `/apiary/${hive.apiaryId}/batch?job=feeding`)
    await pick('Feed', 'Light syrup (1:1)')

    await type('Amount', '1.5')

    await expectShown('1.5 gal for each hive, 3 gal in total.')
  })

  it('reopens with its volume', async () => {
    await openFeeding({ volume: 2.5, volumeUnit: 'L' })

    await screen.findByDisplayValue('2.5')
  })

  it('is weighed again when its strength is changed', async () => {
    const phone = await openFeeding({ volume: 2.5, volumeUnit: 'L' })

    await pick('Feed', 'Light syrup (1:1)')
    await tap('Save')

    await saved(phone)
    const feeds = await phone.read((db) => db.select().from(events))
    expect(feeds).toMatchObject([{ amountKg: 3.075, volume: 2.5 }])
  })

  it('that release 1.0 stored by weight turns into litres', async () => {
    await openFeeding()

    await tap('Measured in: Litres')

    await screen.findByDisplayValue('2.5')
  })
})

it('gives a queen who came last June no later year', async () => {
  const { phone, hive } = await phoneWithHive()
  const year = new Date().getFullYear() - 1
  await launch(phone, `/queen/new?hiveId=${hive.id}`)

  await pickDate('In the hive since', new Date(year, 5, 10))
  await tap('Save')

  expect(await saved(phone)).toMatchObject([{ fields: { year } }])
})

it('asks before it takes a wash of 330 mites in 3000 bees', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/wash/new?hiveId=${hive.id}`)
  await tap('Mites found: Not set')
  await type('Or type the number', '330')
  await tap('Close')
  await type('Bees', '3000')

  await tap('Save')

  await saved(phone)
  expect(phone.dialogs.asked).toMatchObject([
    { title: 'Mites found: 330?' },
    { title: 'Bees: 3000?' },
  ])
})
