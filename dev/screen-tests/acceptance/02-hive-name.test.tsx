import { expectShown, launch, phoneWithHive, tap, type } from '../support'

it('check 2: a second H1 in the same apiary is refused', async () => {
  const { phone, apiary } = await phoneWithHive()
  await launch(phone, `/apiary/${apiary.id}`)

  await tap('Add hive')
  await type('Name', 'H1')
  await tap('Save')

  await expectShown('Name already used in this apiary')
})
