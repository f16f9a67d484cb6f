import { inDays } from '../../testing/records'
import { expectShown, goBack, launch, phoneWithHive, tap, textsInList } from '../support'

it('check 3: an inspection with a red flag tops the timeline and updates the list', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id, at: inDays(-9), broodPattern: 2 })
  await launch(phone, '/hives')
  await tap('H1')

  await tap('Add inspection')
  await tap('Brood pattern: 4')
  await tap('Set flag')
  await tap('Flag: Red')
  await tap('Save')

  await expectShown('4/5')
  expect(textsInList(/^\d\/5$/)).toEqual(['4/5', '2/5'])
  await goBack()
  await expectShown('Inspected today')
  await expectShown('Red flag')
})
