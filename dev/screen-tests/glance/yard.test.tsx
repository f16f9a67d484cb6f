import { inspections } from '@/core/journal'
import { inDays } from '../../testing/records'
import {
  control,
  expectGone,
  expectShown,
  goBack,
  launch,
  phoneWithYard,
  saved,
  screen,
  tap,
  tapAll,
  textsInList,
  type,
} from '../support'

const STORES = [5, 1, 8, 3]

async function openYard() {
  const yard = await phoneWithYard(['H1', 'H2', 'H3', 'H4'])
  for (const [index, { id }] of yard.hives.entries()) {
    await yard.phone.add('inspection', { hiveId: id, at: inDays(-45), framesOfBrood: 6 })
    await yard.phone.add('inspection', {
      hiveId: id,
      at: inDays(-2),
      framesOfStores: STORES[index],
    })
  }
  await launch(yard.phone, `/apiary/${yard.apiary.id}`)
  return yard
}

const hiveIdsIn = async (phone) => (await saved(phone)).map(({ fields }) => fields.hiveId)

it('shows a hive’s stores on its tile', async () => {
  await openYard()

  expect(await screen.findByLabelText('Stores 8')).toBeOnTheScreen()
})

it('marks an old figure in the table with its age', async () => {
  await openYard()

  await tap('Table')

  expect(await control(/^H1,.* Brood 6 \(45 days ago\), Stores 5,/)).toHaveTextContent(/45 d/)
})

it('puts the least stores first', async () => {
  await openYard()

  await tapAll('Table', 'Sort by Stores')

  expect(textsInList(/^H\d$/)).toEqual(['H2', 'H4', 'H1', 'H3'])
})

it('feeds a range in the table’s order, and then stops selecting', async () => {
  const { phone, hives } = await openYard()

  await tapAll(
    'Table',
    'Sort by Stores',
    'Select',
    /^H2,/,
    /^H1,/,
    'Select H2 to H1',
    'Feed 3 hives',
  )
  await type('Amount', '2')
  await tap('Save for 3 hives')

  await expectShown('Start round')
  expect(await hiveIdsIn(phone)).toEqual([hives[0].id, hives[1].id, hives[3].id])
})

it('keeps the ticks when the form is left unsaved', async () => {
  await openYard()
  await tapAll('Select', /^H3/, 'Feed 1 hive')
  await expectShown('Save for 1 hive')

  await goBack()

  await expectShown('Feed 1 hive')
})

it('adds a note to hives of two apiaries', async () => {
  const { phone, hives } = await phoneWithYard(['H1', 'H2'])
  const orchard = await phone.add('apiary', { name: 'Orchard' })
  const far = await phone.add('hive', { apiaryId: orchard.id, name: 'H9' })
  await launch(phone, '/hives')

  await tapAll('Select', /^H1/, /^H9/, 'More', 'Add a note')
  await type('Note', 'Lime in flower')
  await tap('Save for 2 hives')

  await expectShown('Saved for 2 hives')
  expect(await hiveIdsIn(phone)).toEqual([hives[0].id, far.id])
})

describe('“Checked, all fine” with nothing ticked', () => {
  async function checkAll() {
    const yard = await phoneWithYard(['H1', 'H2'])
    await launch(yard.phone, `/apiary/${yard.apiary.id}`)
    await tapAll('Select', 'More', 'Checked, all fine', 'Save for 2 hives')
    await expectShown('Saved for 2 hives')
    return yard
  }

  it('gives the whole apiary an inspection with that note and no observations', async () => {
    const { phone } = await checkAll()

    const checked = { note: 'Checked, all fine', queenSeen: null, swarmSigns: null, supers: null }
    expect(await phone.read((db) => db.select().from(inspections))).toMatchObject([
      checked,
      checked,
    ])
  })

  it('lets one hive’s inspection be filled in without the others', async () => {
    const { phone } = await checkAll()

    await tapAll(/^H1/, /^Inspection$/, 'Queen seen: Yes', 'Save')

    await expectGone('Save')
    const all = await phone.read((db) => db.select().from(inspections))
    expect(all.filter(({ queenSeen }) => queenSeen)).toHaveLength(1)
  })
})

describe('among many hives', () => {
  const many = () => phoneWithYard([...'ABCDEFGHIJ'].map((letter) => `Hive ${letter}${letter}`))

  it('a job’s hives can be searched', async () => {
    const { phone, apiary } = await many()
    await launch(phone, `/apiary/${apiary.id}/batch?job=note`)

    await tap(/^Hives: /)
    await type('Search by name', 'jj')
    await tapAll('Select none', 'Done')

    await expectShown('Save for 9 hives')
  })

  it('a single hive can be searched for', async () => {
    const { phone, hives } = await many()
    await launch(phone, `/varroa/new?hiveId=${hives[0].id}`)

    await tap(/^Hive: /)
    await type('Search by name', 'jj')
    await expectGone(/Hive BB/)
    await tap(/^Hive JJ/)

    expect(await control(/^Hive: Hive JJ/)).toBeOnTheScreen()
  })
})
