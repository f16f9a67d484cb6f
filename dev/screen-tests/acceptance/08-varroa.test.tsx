import { expectShown, launch, phoneWithHive, tap, type } from '../support'

it('check 8: 42 mites in 7 days are 6.0 a day and moderate', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}?tab=monitoring`)

  await tap('Count mites')
  await tap('Take photo')
  await expectShown('3 mites marked')
  await type('Mites', '42')
  await tap('Drop days: Not set')
  await tap('Drop days: 7')
  await tap('Save')

  await tap('Timeline')
  await expectShown('6.0 a day · moderate')
})
