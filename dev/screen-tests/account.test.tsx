import { randomUUID } from 'node:crypto'
import { databaseName } from '@/core/session/account'
import { Refused } from '../memoryServer/calls'
import {
  act,
  expectShown,
  KEEPER,
  launch,
  newPhone,
  phoneWithHive,
  screen,
  signedInPhone,
  tap,
  type,
  waitFor,
  type SignedInPhone,
} from './support'

async function enter(button: 'Sign in' | 'Sign up', { email, password } = KEEPER) {
  await type('E-mail', email)
  await type('Password', password)
  await tap(button)
}

describe('signing in and up', () => {
  it('starts in the first of the phone’s languages that it speaks', async () => {
    await launch(newPhone({ languageTags: ['ca-ES', 'es-ES'] }))

    await expectShown('Iniciar sesión')
  })

  it('shows what is wrong with each field, and sends nothing', async () => {
    const phone = newPhone()
    await launch(phone, '/sign-up')

    await enter('Sign up', { email: 'keeper', password: 'short' })

    await expectShown('Enter an e-mail address, such as name@example.org')
    await expectShown('Use 8 characters or more')
    expect(phone.server.calls).toEqual([])
  })

  it('says that an address is taken, and carries it over to sign-in', async () => {
    const phone = newPhone()
    phone.server.accounts.signUp(KEEPER)
    await launch(phone, '/sign-up')

    await enter('Sign up')
    await expectShown('This address already has an account. Sign in instead.')
    await tap('I have an account')

    await expectShown('Open your journal')
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(KEEPER.email)
  })

  it('says so when offline, and keeps what was typed for another try', async () => {
    const phone = newPhone()
    phone.disconnect()
    await launch(phone, '/sign-up')
    await enter('Sign up')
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

describe('signing out', () => {
  async function offlineWithUnsentInspection() {
    const { phone, hive } = await phoneWithHive()
    phone.disconnect()
    await launch(phone, `/hive/${hive.id}`)
    await tap('Add inspection')
    await tap('Queen seen: Yes')
    await tap('Save')
    await expectShown('Pending sync')
    await launch(phone, '/settings')
    return phone
  }

  it('ends the token on the server and on the phone', async () => {
    const phone = await signedInPhone()
    await launch(phone, '/settings')

    await tap(/^Sign out/)

    await expectShown('Open your journal')
    await waitFor(() => expect(phone.server.accounts.sessions.size).toBe(0))
    expect(await phone.services.secrets.getItem('login')).toBeNull()
  })

  it('warns of unsent work, and stays signed in if told to', async () => {
    const phone = await offlineWithUnsentInspection()
    phone.dialogs.answer = false

    await tap(/^Sign out/)

    await waitFor(() =>
      expect(phone.dialogs.asked[0]?.message).toMatch(/^Not sent yet: 1 record\./),
    )
    expect(await phone.services.secrets.getItem('login')).not.toBeNull()
  })

  it('works offline, and the unsent work goes at the next sign-in', async () => {
    const phone = await offlineWithUnsentInspection()
    await tap(/^Sign out/)
    await expectShown('Open your journal')

    phone.reconnect()
    await enter('Sign in')

    await waitFor(() => expect(phone.server.changes).toMatchObject([{ type: 'inspection' }]))
  })
})

describe('deleting the account', () => {
  async function confirmWith(word: string) {
    await type('Type DELETE to confirm', word)
    await tap('Delete everything')
  }

  async function hasJournal({ services, user }: SignedInPhone) {
    const database = await services.databases.open(databaseName(user.id))
    return (await database.query('select name from sqlite_master', [])).length > 0
  }

  it('removes the phone’s journal, photos and preferences', async () => {
    const { phone } = await phoneWithHive()
    const photos = phone.services.photoFolder(phone.user.id)
    await photos.write(randomUUID(), new Uint8Array(8))
    await launch(phone, '/delete-account')

    await confirmWith('delete')

    await expectShown('Your account is deleted')
    expect(await hasJournal(phone)).toBe(false)
    expect(await photos.keys()).toEqual([])
    expect(await phone.services.storage.getItem('settings')).not.toContain(phone.user.id)
  })

  it('still wipes the phone when a sync hears of the deletion first', async () => {
    const { phone } = await phoneWithHive()
    let answer = () => {}
    phone.server.handlers['DELETE /account'] = () => {
      phone.server.accounts.sessions.clear()
      return new Promise<void>((resolve) => (answer = resolve))
    }
    await launch(phone, '/delete-account')
    await confirmWith('DELETE')

    await act(async () => phone.reconnect())
    await expectShown('Open your journal')
    answer()

    await expectShown('Your account is deleted')
    expect(await hasJournal(phone)).toBe(false)
  })

  it('deletes nothing without the word', async () => {
    const phone = await signedInPhone()
    await launch(phone, '/delete-account')

    await confirmWith('yes')

    await expectShown('Type the word DELETE')
    expect(phone.server.accounts.sessions.size).toBe(1)
  })

  it('keeps the phone’s journal when the server cannot be reached', async () => {
    const { phone } = await phoneWithHive()
    phone.disconnect()
    await launch(phone, '/delete-account')

    await confirmWith('DELETE')

    await expectShown('Offline — try again when connected')
    expect(await hasJournal(phone)).toBe(true)
  })

  it('does not pass a lapsed token off as a deletion', async () => {
    const phone = await signedInPhone()
    phone.server.handlers['DELETE /account'] = () => {
      throw new Refused(401, 'unauthorized')
    }
    await launch(phone, '/delete-account')

    await confirmWith('DELETE')

    await expectShown(/^You were signed out/)
  })
})
