import { expectGone, expectShown, launch, phoneWithHive, tap } from '../support'

it('check 9: an inspection saved offline is pending until the phone reconnects', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.disconnect()
  await launch(phone, `/hive/${hive.id}`)

  await tap('Add inspection')
  await tap('Queen seen: Yes')
  await tap('Save')
  await expectShown('Pending sync')

  phone.reconnect()

  await expectGone('Pending sync')
  expect(phone.server.changes).toMatchObject([{ type: 'inspection', fields: { queenSeen: 'yes' } }])
})
