import { expectShown, goBack, KEEPER, launch, newPhone, signedInPhone, tap, type } from './support'

describe('changing the password', () => {
  async function change(current: string) {
    const phone = await signedInPhone()
    await launch(phone, '/settings')
    await tap('Change password')
    await type('Current password', current)
    await type('New password', 'lime and clover')
    await tap('Save password')
    return phone
  }

  it('sends both, and says that it is done', async () => {
    const { server } = await change(KEEPER.password)

    await expectShown('Your password is changed')
    expect(server.calls.find(({ path }) => path === '/account/password')?.body).toEqual({
      password: KEEPER.password,
      newPassword: 'lime and clover',
    })
  })

  it('says that the current one is wrong', async () => {
    await change('a guess')

    await expectShown('The password is wrong')
  })
})

describe('changing the address', () => {
  async function changeTo(email: string) {
    await type('New e-mail', email)
    await type('Password', KEEPER.password)
    await tap('Save address')
  }

  it('shows the new one in Settings, also after a restart with no signal', async () => {
    const phone = await signedInPhone()
    await launch(phone, '/settings')
    await tap(/^Change e-mail/)

    await changeTo('Anna@example.org ')
    await expectShown('Your address is now anna@example.org')
    phone.disconnect()
    await launch(phone, '/settings')

    await expectShown('anna@example.org')
  })

  it('says that another account has it', async () => {
    const phone = await signedInPhone()
    phone.server.accounts.signUp({ ...KEEPER, email: 'anna@example.org' })
    await launch(phone, '/change-email')

    await changeTo('anna@example.org')

    await expectShown('Another account has this address')
  })
})

describe('the privacy policy', () => {
  it('opens from sign-up with no signal, and leads back', async () => {
    const phone = newPhone()
    phone.disconnect()
    await launch(phone, '/sign-up')

    await tap('Privacy policy')

    await expectShown(/kept on the server https:\/\/broodbook\.example\. Whoever runs/)
    await expectShown('Your rights')
    await goBack()
    await expectShown('Start your journal')
  })

  it('opens from Settings, and still names the operator once the signal is gone', async () => {
    const phone = await signedInPhone()
    phone.server.handlers['GET /operator'] = () => ({ operator: 'post@example.org' })
    await launch(phone, '/settings')
    await tap('Privacy policy')
    await expectShown(/Responsible for it: post@example\.org/)

    phone.disconnect()
    await launch(phone, '/privacy')

    await expectShown(/Responsible for it: post@example\.org/)
  })
})
