import { readBoxes } from '@/core/data'
import { inDays } from '../../testing/records'
import {
  control,
  expectShown,
  launch,
  phoneWithHive,
  phoneWithYard,
  saved,
  screen,
  tap,
  tapAll,
  waitFor,
} from '../support'

async function hiveWithOneSuper() {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', {
    hiveId: hive.id,
    at: inDays(-7),
    framesOfBees: 9,
    broodBoxes: 2,
    supers: 1,
  })
  return { phone, hive }
}

async function inspect() {
  const { phone, hive } = await hiveWithOneSuper()
  await launch(phone, `/hive/${hive.id}`)
  await tap('Add inspection')
  await control('Supers: 1')
  return phone
}

it('shows the boxes of last time, and saves none that the keeper left alone', async () => {
  const phone = await inspect()

  await tap('Frames of brood: one more')
  await tap('Save')

  const [{ fields }] = await saved(phone)
  expect([fields.framesOfBrood, fields.supers ?? null]).toEqual([1, null])
})

it('shows a super put on at an inspection as +1 on the hive card', async () => {
  await inspect()

  await tap('Supers: one more')
  await tap('Save')

  expect(await screen.findByLabelText(/: Supers 2 \+1$/)).toBeOnTheScreen()
})

it('says what kind of cells were found', async () => {
  await inspect()

  await tap('Swarm signs: Charged')
  await tap('The cells are: Sealed')
  await tap('Kind of cells: Supersedure')
  await tap('Save')

  await expectShown('Sealed queen cells · Supersedure')
})

it('puts a super on a whole apiary, and lets one hive’s be corrected', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2'])
  await launch(phone, `/apiary/${apiary.id}`)
  await tapAll('Select', 'More', 'Supers and boxes', 'Save for 2 hives', /^H1/)

  await tapAll(/1 super put on/, 'How many: one more', 'Save')

  await expectShown('2 supers put on')
  const boxes = await phone.read((db) => readBoxes(db))
  expect([...boxes.values()].map(({ supers }) => supers).sort()).toEqual([1, 2])
})

it('says what is left before a super is taken off one hive', async () => {
  const { phone, hive } = await hiveWithOneSuper()
  await launch(phone, `/boxes/new?hiveId=${hive.id}`)

  await tap(/: Supers off$/)

  await expectShown('That leaves 0 supers on the hive.')
})

it('prints the card of a hive’s only season at once', async () => {
  const { phone, hive } = await hiveWithOneSuper()
  await launch(phone, `/hive/${hive.id}`)

  await tap('Print the hive card')

  await waitFor(() => expect(phone.printer.printed[0]?.html).toContain('H1 · Hive card'))
})

it('charts the frames of a hive with no scale', async () => {
  const { phone, hive } = await phoneWithHive()
  for (const [day, framesOfBees] of [
    ['05-02', 9],
    ['05-16', 12],
  ] as const)
    await phone.add('inspection', {
      hiveId: hive.id,
      at: `2025-${day}T12:00:00.000Z`,
      framesOfBees,
    })

  await launch(phone, `/hive/${hive.id}?tab=monitoring`)

  expect(await screen.findByLabelText(/^Frames · \d{4}\. Bees: from 9 .* to 12/)).toBeOnTheScreen()
})
