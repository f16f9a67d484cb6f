import { inDays, localTime } from '../testing/records'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  phoneWithYard,
  setClock,
  tap,
  tapAll,
  type,
} from './support'

afterEach(() => jest.useRealTimers())

it('leads from a first apiary to a first hive', async () => {
  await launch((await phoneWithYard([])).phone)

  await tap('Add hive')
  await type('Name', 'Rose')
  await tap('Save')

  await expectShown('1 hive')
})

it('offers only the reports that the records call for', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('event', { hiveId: hive.id, kind: 'harvest', honeyKg: 14 })
  await launch(phone)

  await expectShown('Season summary')
  await expectGone(/Medicine register|Honey book|Colony declaration/)
})

it('keeps every report in Settings', async () => {
  await launch((await phoneWithHive()).phone, '/settings')

  await tap(/^Reports/)

  await expectShown('Colony declaration')
})

it('offers no table for two hives', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2'])
  await launch(phone, `/apiary/${apiary.id}`)

  await expectShown('H2')
  await expectGone('Table')
})

it('names the hive that was selected on the form for several', async () => {
  const { phone, apiary } = await phoneWithYard(['Rose', 'Thyme'])
  await launch(phone, `/apiary/${apiary.id}`)

  await tapAll('Select', /^Thyme/, 'Feed 1 hive')

  await expectShown('Hives · Thyme')
})

it('compares a first season with no earlier one', async () => {
  setClock('2026-08-01T12:00')
  const { phone, apiary } = await phoneWithYard([])
  const { id } = await phone.add('hive', { apiaryId: apiary.id, establishedOn: '2026-04-11' })
  await phone.add('event', {
    hiveId: id,
    at: localTime('2026-07-26T12:00'),
    kind: 'harvest',
    honeyKg: 14,
  })
  await launch(phone, '/season')

  await expectShown('14 kg')
  await expectGone(/2025/)
})

it('shows no weight chart for a hive that was never weighed', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}?tab=monitoring`)

  await expectShown('Count mites')
  await expectGone('90 days')
})

it('keeps the tasks of later weeks off an inspection', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('task', { hiveId: hive.id, title: 'Add a super', dueAt: inDays(2) })
  await phone.add('task', { hiveId: hive.id, title: 'Fit the mouse guard', dueAt: inDays(60) })
  await launch(phone, `/hive/${hive.id}`)

  await tap('Add inspection')

  await expectShown('Add a super')
  await expectGone('Fit the mouse guard')
})

it('offers new bees for a hive whose colony died', async () => {
  const { phone, apiary } = await phoneWithYard([])
  const { id } = await phone.add('hive', { apiaryId: apiary.id, status: 'dead' })
  await launch(phone, `/hive/${id}`)

  await tap('Give it new bees')

  await expectShown('A new colony moves into this hive')
})
