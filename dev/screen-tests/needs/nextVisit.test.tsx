import { hives } from '@/core/journal'
import {
  expectGone,
  expectShown,
  launch,
  phoneWithHive,
  phoneWithYard,
  setClock,
  tap,
  type,
  waitFor,
} from '../support'

beforeEach(() => setClock('2026-09-26T12:00'))
afterEach(() => jest.useRealTimers())

const inspect = (phone, { id }, found) =>
  phone.add('inspection', { hiveId: id, at: new Date().toISOString(), ...found })

it('splits inside a round, goes on with the same form, and lists what to bring', async () => {
  const { phone, apiary } = await phoneWithHive()
  await launch(phone, `/apiary/${apiary.id}`)

  await tap('Start round')
  await tap('Bring next time: Super')
  await tap('Also add: Split')
  await tap('The queen goes to: H1')
  await tap(/H2 left with\?: A virgin$/)
  await tap('Save')
  await tap('Bring next time: Feed')
  await tap('Save and finish')
  await tap('Skip H2')
  await tap('Finish round')

  await expectShown('1 super · feed for H1')
})

it('asks before a split in an apiary where foulbrood is suspected', async () => {
  const yard = await phoneWithYard(['H1', 'H2'])
  const { phone } = yard
  await inspect(phone, yard.hives[1], { healthSigns: ['suspectedFoulbrood'] })
  phone.dialogs.answer = false
  await launch(phone, `/hive/${yard.hives[0].id}/split`)

  await expectShown(/Foulbrood is suspected in H2/)
  await tap(/The new hive/)
  await tap('Save')

  await waitFor(() => expect(phone.dialogs.asked).toHaveLength(1))
  expect(await phone.read((db) => db.$count(hives))).toBe(2)
})

it('finds a suspicion by its filter, and clears it', async () => {
  const yard = await phoneWithYard(['H1', 'H2'])
  await inspect(yard.phone, yard.hives[0], { framesOfStores: 1 })
  await inspect(yard.phone, yard.hives[1], { healthSigns: ['suspectedFoulbrood'] })
  await launch(yard.phone, '/hives')

  await tap('Filters')
  await tap('Needs attention: Suspected foulbrood')
  await tap('Show 1 hive')
  await tap(/^H2/)
  await tap('Clear the suspicion')

  await expectShown('Suspected foulbrood, since cleared')
  await expectGone('Needs attention')
})

it('weighs a yard in one list, and sums what it is short of', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2', 'H3'])
  await launch(phone, `/apiary/${apiary.id}`)

  await tap(/^Winter stores/)
  await tap('Weigh the yard')
  await type('H1', '38')
  await type('H2', '45')
  await type('Dadant', '20')
  await tap('Save 2 weights')

  await expectShown('1 hive short · 1 at target · 1 not known')
  await expectShown('6 kg short, about 7 L of 2:1 syrup')
  await expectShown(/From 38 kg on 26 Sep, less 20 kg for the hive and 4 kg/)
})

it('offers winter rest when the cold comes', async () => {
  const { phone } = await phoneWithHive()
  setClock('2026-12-01T12:00')
  await launch(phone)

  await tap(/^Time for winter rest/)
  await tap('Start winter rest')
  await expectGone('Time for winter rest?')
  await tap(/^North Field/)

  await expectShown(/^Winter rest to 15 Mar/)
  await expectGone('Inspection due')
})
