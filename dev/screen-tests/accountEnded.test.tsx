import {
  act,
  expectShown,
  goBack,
  KEEPER,
  launch,
  phoneWithHive,
  screen,
  signedInPhone,
  tap,
  type,
  waitFor,
} from './support'

it('says why the server signed the phone out, with the address filled in, until the next sign-in', async () => {
  const phone = await signedInPhone()
  phone.server.accounts.sessions.clear()
  await launch(phone)
  await expectShown(/password was changed.*unsent work are kept on this phone/)

  await launch(phone)

  await expectShown(/^You were signed out/)
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(KEEPER.email)
  await type('Password', KEEPER.password)
  await tap('Sign in')
  await expectShown('Add your first apiary')
  expect(await phone.services.storage.getItem('settings')).not.toContain(KEEPER.email)
})

it('says that the account was deleted elsewhere, exports its journal, and then removes it', async () => {
  const { phone, hive } = await phoneWithHive()
  await launch(phone, `/hive/${hive.id}`)

  phone.server.accounts.remove(phone.user)
  await act(async () => phone.reconnect())

  await expectShown('This account was deleted')
  await expectShown('1 hive · 0 inspections')
  await tap('Export my journal')
  await tap(/^Export/)
  await waitFor(() => expect(phone.files.shared).toHaveLength(1))
  await goBack()
  await tap('Remove from this phone')
  await expectShown('Open your journal')
  await waitFor(async () => expect(await phone.services.secrets.getItem('login')).toBeNull())
})

describe('signing up again after a restore lost the account', () => {
  async function signUpAgain() {
    const { phone, apiary } = await phoneWithHive()
    phone.server.accounts.forgetAll()
    await launch(phone)
    await tap('Create an account')
    await expectShown(/^Sign up as keeper@example\.org to bring in/)
    await type('Password', KEEPER.password)
    await tap('Sign up')
    await expectShown('Bring your journal in?')
    return { phone, apiary }
  }

  it('brings the journal in', async () => {
    const { apiary } = await signUpAgain()

    await tap('Bring it in')

    await expectShown(apiary.name)
  })

  it('asks before it removes the journal', async () => {
    const { phone } = await signUpAgain()

    await tap('Remove it and go on')

    await expectShown('Add your first apiary')
    expect(phone.dialogs.asked).toMatchObject([{ title: 'Remove the journal from this phone?' }])
  })
})
