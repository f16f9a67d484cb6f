import { format } from 'date-fns/format'
import { control, expectShown, launch, phoneWithHive, tap, type, within } from '../support'

it('check 4: a replaced queen is listed with her end date, and a 2025 queen is blue', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id, year: 2024, startedOn: '2024-06-01' })
  await launch(phone, `/hive/${hive.id}`)
  await tap('Queen & Colony')

  await tap('Replace queen')
  await type('Year', '2025')
  await expectShown('Marking colour · suggested: Blue')
  await tap('Save')

  await expectShown('Past queens')
  const past = within(await control('Replaced'))
  expect(past.getByText('2024')).toBeOnTheScreen()
  expect(past.getByText(`1 Jun 2024 – ${format(new Date(), 'd MMM yyyy')}`)).toBeOnTheScreen()
  expect(
    within(await control('Current queen')).getByLabelText('Queen 2025, Blue'),
  ).toBeOnTheScreen()
})
