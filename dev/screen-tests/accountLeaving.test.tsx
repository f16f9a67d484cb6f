import { randomUUID } from 'node:crypto'
import { databaseName } from '@/core/session/account'
import { Refused } from '../memoryServer/calls'
import {
  act,
  expectShown,
  KEEPER,
  launch,
  phoneWithHive,
  signedInPhone,
  tap,
  type,
  waitFor,
  type SignedInPhone,
} from './support'

async function hasJournal({ services, user }: SignedInPhone) {
  const database = await services.databases.open(databaseName(user.id))
  return (await database.query('select name from sqlite_master', [])).length > 0
}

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

  it('ends the token when the signal returns', async () => {
    const phone = await signedInPhone()
    phone.disconnect()
    await launch(phone, '/settings')
    await tap(/^Sign out/)
    await expectShown('Open your journal')

    phone.reconnect()

    await waitFor(() => expect(phone.server.accounts.sessions.size).toBe(0))
  })

  it('can remove the journal too, and says what is lost with it', async () => {
    const phone = await offlineWithUnsentInspection()

    await tap(/^Remove from this phone/)

    await waitFor(async () => expect(await phone.services.secrets.getItem('login')).toBeNull())
    expect(phone.dialogs.asked[0]?.message).toMatch(/^Not sent yet: 1 record\..* lost for good/)
    expect(await hasJournal(phone)).toBe(false)
  })

  it('works offline, and the unsent work goes at the next sign-in', async () => {
    const phone = await offlineWithUnsentInspection()
    await tap(/^Sign out/)
    await expectShown('Open your journal')

    phone.reconnect()
    await type('E-mail', KEEPER.email)
    await type('Password', KEEPER.password)
    await tap('Sign in')

    await waitFor(() => expect(phone.server.changes).toMatchObject([{ type: 'inspection' }]))
  })
})

describe('deleting the account', () => {
  async function confirmWith(word: string) {
    await type('Type DELETE to confirm', word)
    await tap('Delete everything')
  }

  it('removes the phone’s journal, photos, preferences and temporary files', async () => {
    const { phone } = await phoneWithHive()
    const photos = phone.services.photoFolder(phone.user.id)
    await photos.write(randomUUID(), new Uint8Array(8))
    await launch(phone, '/delete-account')

    await confirmWith('delete')

    await expectShown('Your account is deleted')
    expect(await hasJournal(phone)).toBe(false)
    expect(await photos.keys()).toEqual([])
    expect(await phone.services.storage.getItem('settings')).not.toContain(phone.user.id)
    expect(phone.services.removeTemporaryFiles).toHaveBeenLastCalledWith()
  })

  it('still wipes the phone when a sync hears of the deletion first', async () => {
    const { phone } = await phoneWithHive()
    let answer = () => {}
    phone.server.handlers['DELETE /account'] = () => {
      phone.server.accounts.remove(phone.user)
      return new Promise<void>((resolve) => (answer = resolve))
    }
    await launch(phone, '/delete-account')
    await confirmWith('DELETE')

    await act(async () => phone.reconnect())
    await expectShown('This account was deleted')
    answer()

    await expectShown('Your account is deleted')
    expect(await hasJournal(phone)).toBe(false)
  })

  it('wipes the phone on a second try when the first answer was lost', async () => {
    const { phone } = await phoneWithHive()
    phone.server.handlers['DELETE /account'] = () => {
      throw new Refused(401, 'account_deleted')
    }
    await launch(phone, '/delete-account')

    await confirmWith('DELETE')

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
