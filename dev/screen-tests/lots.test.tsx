import { dayOf } from '@broodbook/domain/dates'
import {
  expectShown,
  goBack,
  launch,
  phoneWithHive,
  phoneWithYard,
  saved,
  screen,
  tap,
  tapAll,
  type,
} from './support'

const shownWeights = () =>
  screen.getAllByText(/^≈\s[\d.]+ kg$/).map(({ children }) => children.join('').slice(2))

it('takes three unequal harvests through a lot to the honey book and the season', async () => {
  const { phone, apiary, hives } = await phoneWithYard(['H1', 'H2', 'H3'])
  const at = new Date().toISOString()
  await phone.add('honeyTake', { hiveId: hives[1].id, at, supersTaken: 1 })
  await phone.add('event', { hiveId: hives[2].id, at, kind: 'harvest', honeyKg: 30 })
  await launch(phone, `/apiary/${apiary.id}`)

  for (const control of [
    'Many hives at once',
    'Take honey',
    'Supers: one more',
    'Save for 3 hives',
  ])
    await tap(control)
  await expectShown('Saved for 3 hives')
  await goBack()
  await tap('Honey book')
  await expectShown('Honey from 3 hives waits to be weighed.')
  await tap('New lot')
  await tapAll(/^Honey in this lot/, '30 kg', 'Done')
  await type('Weight', '90')
  await type('Water content', '19')
  await tap('Save')

  await expectShown('Where it came from')
  await expectShown('Honey with more than 18% water can ferment.')
  expect(shownWeights()).toEqual(Array(4).fill('15 kg'))

  await goBack()
  await expectShown('Can ferment')
  expect(screen.getAllByText('90 kg')).toHaveLength(2)
  await tap('Share PDF')
  await tap('CSV')
  expect(phone.printer.printed[0]?.html).toContain('1 lot · 90 kg in all')
  expect(
    String(phone.files.shared[0]?.bytes)
      .match(/\d+,(Yes|No)/g)
      ?.sort(),
  ).toEqual([...Array(4).fill('15,Yes'), '30,No'])

  await goBack()
  await tap('Season summary')
  await expectShown('Not weighed on its own')
  await expectShown('90 kg')
  expect(shownWeights()).toEqual(['45 kg', '30 kg', '15 kg'])
})

it('offers a harvest with no weight from the plain form', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}`)

  for (const control of [
    'Add event',
    'Harvest',
    /Weigh it later/,
    'Single frames: one more',
    'Save',
  ])
    await tap(control)

  await expectShown('1 frame · Not weighed yet')
  expect(await saved(phone)).toMatchObject([{ type: 'honeyTake', fields: { frames: 1 } }])
})

it('asks before honey is taken during a treatment, and keeps it marked', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', {
    hiveId: hive.id,
    kind: 'treatment',
    product: 'Strips',
    lastDayOn: dayOf(new Date()),
  })
  await launch(phone, `/hive/${hive.id}`)

  await tapAll('Add event', 'Harvest', /Weigh it later/, 'Supers: one more', 'Save')

  await expectShown('During treatment or withdrawal')
  expect(phone.dialogs.asked[0].message).toMatch(/^H1 is under treatment or withdrawal/)
})

it('does not rank a total that was shared evenly as if it were weighed', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2'])
  await launch(phone, `/apiary/${apiary.id}`)
  await tapAll('Many hives at once', 'Harvest', 'The amount is: In total')
  await type('Honey', '50')
  await tap('Save for 2 hives')
  await expectShown('Saved for 2 hives')

  await launch(phone, '/season')

  await expectShown('Not weighed on its own')
  expect(shownWeights()).toEqual(['25 kg', '25 kg'])
})
