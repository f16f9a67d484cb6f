import { inDays } from '../testing/records'
import {
  expectGone,
  expectShown,
  goBack,
  launch,
  phoneWithHive,
  phoneWithYard,
  saved,
  tap,
  tapAll,
  type,
} from './support'

it('puts an empty apiary away with its notes, and brings it back', async () => {
  const { phone, apiary } = await phoneWithYard([])
  await launch(phone, `/apiary/${apiary.id}`)
  await tap(/^Timeline/)
  await tap('Add a note')
  await type('Note', 'Heather is over')
  await tap('Save')
  await expectGone('Save')
  await goBack()

  await tapAll('Edit apiary', 'Put away', 'Save')
  await expectShown('This apiary is put away.')
  await goBack()
  await expectGone('North Field')

  await tapAll('1 apiary put away', 'North Field', 'Bring it back')
  await expectGone('This apiary is put away.')
  await tap(/^Timeline/)
  await expectShown('Heather is over')
})

it('goes on to earlier seasons at the end of an apiary’s timeline', async () => {
  const { phone, apiary } = await phoneWithYard([])
  await phone.add('apiaryNote', { apiaryId: apiary.id, at: inDays(-1), note: 'Lime is out' })
  await phone.add('apiaryNote', { apiaryId: apiary.id, at: inDays(-1200), note: 'New fence' })

  await launch(phone, `/apiary/${apiary.id}/timeline`)

  await expectShown('Lime is out')
  await expectShown('New fence')
})

it('prints the colonies of each apiary', async () => {
  const { phone } = await phoneWithYard(['H1', 'H2'])
  await launch(phone, '/declaration')

  await expectShown('2 colonies')
  await tap('Share PDF')

  expect(phone.printer.printed[0]?.html.replace(/<[^>]+>/g, ' ')).toMatch(/North Field\s+2\s/)
})

it('records a queen’s line and mother behind one fold', async () => {
  const { phone, hive } = await phoneWithHive()
  const mother = await phone.add('queen', { hiveId: hive.id, endedOn: '2025-06-01' })
  const daughter = await phone.add('queen', {
    hiveId: hive.id,
    year: 2025,
    startedOn: '2025-06-01',
  })
  await launch(phone, `/queen/${daughter.id}`)

  await tap(/^Breeding/)
  await type('Line', 'Sklenar')
  for (const control of [
    'Choose one of your queens',
    'H1 · North Field · 2024',
    'Wing clipped',
    'Save',
  ])
    await tap(control)

  expect(await saved(phone)).toMatchObject([
    { fields: { breedingLine: 'Sklenar', motherId: mother.id, clipped: true } },
  ])
})

it('holds a queen against her apiary’s mean, and says what stands behind each figure', async () => {
  const { phone, hives } = await phoneWithYard(['H1', 'H2'])
  const at = new Date().toISOString()
  await phone.add('queen', { hiveId: hives[0].id })
  await phone.add('inspection', { hiveId: hives[0].id, at, temperament: 4 })
  await phone.add('event', { hiveId: hives[0].id, at, kind: 'harvest', honeyKg: 30 })
  await phone.add('event', { hiveId: hives[1].id, at, kind: 'harvest', honeyKg: 10 })
  await launch(phone, '/season')

  await tap('By queen')

  for (const text of [/^150% of the mean/, '20 kg', '2 hives', '4 of 5', '1 inspection'])
    await expectShown(text)
})
