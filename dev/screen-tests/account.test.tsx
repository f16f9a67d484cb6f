import { expectShown, KEEPER, launch, newPhone, screen, tap, type } from './support'

async function signUp({ email, password } = KEEPER) {
  await type('E-mail', email)
  await type('Password', password)
  await tap('Sign up')
}

describe('signing in and up', () => {
  it('starts in the first of the phone’s languages that it speaks', async () => {
    await launch(newPhone({ languageTags: ['ca-ES', 'es-ES'] }))

    await expectShown('Iniciar sesión')
  })

  it('shows what is wrong with each field, and sends nothing', async () => {
    const phone = newPhone()
    await launch(phone, '/sign-up')

    await signUp({ email: 'keeper', password: 'short' })

    await expectShown('Enter an e-mail address, such as name@example.org')
    await expectShown('Use 8 characters or more')
    expect(phone.server.calls).toEqual([])
  })

  it('says that an address is taken, and carries it over to sign-in', async () => {
    const phone = newPhone()
    phone.server.accounts.signUp(KEEPER)
    await launch(phone, '/sign-up')

    await signUp()
    await expectShown('This address already has an account. Sign in instead.')
    await tap('I have an account')

    await expectShown('Open your journal')
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(KEEPER.email)
  })

  it('says so when offline, and keeps what was typed for another try', async () => {
    const phone = newPhone()
    phone.disconnect()
    await launch(phone, '/sign-up')
    await signUp()
    await expectShown('Offline — try again when connected')

    phone.reconnect()
    await tap('Sign up')

    await expectShown('Add your first apiary')
  })

  it('hides the password until asked to show it', async () => {
    await launch(newPhone())
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)

    await tap('Show password')

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
  })

  it('asks for a reset link for the address already typed', async () => {
    const phone = newPhone()
    await launch(phone)

    await type('E-mail', 'anna+bees@example.org')
    await tap('Forgot your password?')
    await tap('Send reset link')

    await expectShown('Check your mail')
    expect(phone.server.calls).toMatchObject([
      { path: '/auth/reset', body: { email: 'anna+bees@example.org' } },
    ])
  })
})
