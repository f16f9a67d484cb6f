import { expectShown, KEEPER, launch, newPhone, tap, type } from '../support'

it('check 1: a new account adds its first apiary, which shows 0 hives', async () => {
  await launch(newPhone(), '/sign-up')
  await type('E-mail', KEEPER.email)
  await type('Password', KEEPER.password)
  await tap('Sign up')
  await expectShown('Add your first apiary')

  await tap('Add apiary')
  await type('Name', 'North Field')
  await tap('Save')

  await expectShown('North Field')
  await expectShown('0 hives')
})
