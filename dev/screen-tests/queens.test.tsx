import { expectShown, launch, phoneWithHive, tap } from './support'

describe('adding a queen', () => {
  it.each([
    ['queenless', 'Active'],
    ['dead', 'Dead'],
  ] as const)('to a %s hive leaves it %s', async (status, shown) => {
    const { phone, apiary } = await phoneWithHive()
    const hive = await phone.add('hive', { name: 'H2', apiaryId: apiary.id, status })
    await launch(phone, `/hive/${hive.id}?tab=queen`)

    await tap('Add queen')
    await tap('Save')

    await expectShown('Current queen')
    await expectShown(shown)
  })
})

it('takes back the end of a queen who turns up again', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('queen', { hiveId: hive.id, endedOn: '2025-05-01', endReason: 'lost' })
  await launch(phone, `/hive/${hive.id}?tab=queen`)

  await tap('Lost')
  await tap('Clear End date')
  await tap('Save')

  await expectShown('Active')
})
