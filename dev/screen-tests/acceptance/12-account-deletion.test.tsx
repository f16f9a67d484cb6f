import { expectShown, KEEPER, launch, phoneWithHive, tap, type } from '../support'

it('check 12: after a confirmed deletion, signing in with the same e-mail fails', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('inspection', { hiveId: hive.id })
  await launch(phone, '/settings')

  await tap('Delete my account and data')
  await type('Type DELETE to confirm', 'DELETE')
  await tap('Delete everything')
  await expectShown('Your account is deleted')

  await type('E-mail', KEEPER.email)
  await type('Password', KEEPER.password)
  await tap('Sign in')
  await expectShown('The e-mail or password is wrong')
})
