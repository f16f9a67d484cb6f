import { inspections } from '@/core/journal'
import { inDays } from '../../testing/records'
import {
  expectShown,
  launch,
  newInspection,
  phoneWithHive,
  phoneWithYard,
  saved,
  screen,
  slipOnto,
  tap,
  tapAll,
} from '../support'

it('saves nothing when the second tap on Add inspection lands on Save', async () => {
  const { phone } = await newInspection()

  await slipOnto('Save')

  await tapAll('Queen seen: Yes', 'Save')
  expect(await saved(phone)).toMatchObject([{ fields: { queenSeen: 'yes' } }])
})

it('completes one week of a weekly task whose circle is tapped twice', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('task', { hiveId: hive.id, title: 'Feed', dueAt: inDays(-2), repeat: 'weekly' })
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await tap('Done: Feed')
  await expectShown('Undo')

  await slipOnto('Done: Feed')

  await tapAll('Queen seen: Yes', 'Save')
  expect((await saved(phone)).filter(({ fields }) => fields.doneAt)).toHaveLength(1)
})

it('skips one hive when Skip is tapped twice', async () => {
  const { phone, apiary } = await phoneWithYard(['H1', 'H2', 'H3'])
  await launch(phone, `/apiary/${apiary.id}/round`)
  await tap('Skip')
  await expectShown('Inspect H2')

  await slipOnto('Skip')

  await launch(phone, `/apiary/${apiary.id}/round`)
  await expectShown('Inspect H2')
})

it('counts each of a stepper’s quick taps', async () => {
  await newInspection()

  await tap('Frames of bees: one more')
  await slipOnto('Frames of bees: one more')

  await screen.findByLabelText('Frames of bees: 2')
})

it('does not step when the grid closes under the finger', async () => {
  await newInspection()
  await tapAll('Frames of bees: Not set', 'Frames of bees: 8')

  await slipOnto('Frames of bees: one more')

  await screen.findByLabelText('Frames of bees: 8')
})

it('asks before it saves an empty inspection', async () => {
  const { phone } = await newInspection()
  phone.dialogs.answer = false

  await tap('Save')

  expect(phone.dialogs.asked).toMatchObject([{ title: 'Save an empty inspection?' }])
  expect(await phone.read((db) => db.$count(inspections))).toBe(0)
})
