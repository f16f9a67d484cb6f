import type { Preferences, User } from '@broodbook/domain/accounts'
import { cleanupAsync, renderAsync, screen } from '@testing-library/react-native'
import {
  openJournal,
  outbox,
  photoUploads,
  updateSyncState,
  type Db,
  type Journal,
} from '@/core/journal'
import { databaseName } from '@/core/session/account'
import { startSession } from '@/core/session/session'
import { createApp } from '@/createApp'
import { adder, type Add } from '../../testing/journal'
import { newPhone, type Phone } from './phone'
import { routes } from './routes'

export const KEEPER = { email: 'keeper@example.org', password: 'smoke and veil' }

export function isRunning(): boolean {
  return !screen.isDetached
}

/** Starts the app on a phone. If it is running, it is killed first. */
export async function launch(phone: Phone, path = '/'): Promise<void> {
  await cleanupAsync()
  const App = createApp(phone.services, { context: routes, location: path })
  await renderAsync(<App />)
  await screen.findAllByRole('heading')
}

/** Starts the app with no screen, and waits for its background work. */
export async function wakeShutApp(phone: Phone): Promise<void> {
  await cleanupAsync()
  createApp(phone.services, { context: routes })
  await phone.wake()
}

export interface SignedInPhone extends Phone {
  user: User
  /** Puts a record into the journal as if it had synced long ago. Use it before `launch`. */
  add: Add
  /** Changes the journal before `launch`. */
  write: Journal['write']
  /** Looks into the journal. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T>
}

/** A phone on which a new account is signed in, with the app not yet started. */
export async function signedInPhone(
  preferences: Partial<Preferences> = {},
  phone = newPhone(),
): Promise<SignedInPhone> {
  const { databases, newId } = phone.services
  const reply = phone.server.accounts.signUp({ ...KEEPER, ...preferences })
  const session = await startSession(phone.services)
  await session.signIn(reply)
  await session.state.getState().account?.close()

  const journal = await openJournal(await databases.open(databaseName(reply.user.id)), newId)
  await journal.write(({ db }) => updateSyncState(db, { progress: 1 }))
  return {
    ...phone,
    user: reply.user,
    read: journal.read,
    write: journal.write,
    add: (type, given) =>
      journal.write(async (writer) => {
        const record = await adder(writer)(type, given)
        await writer.db.delete(outbox)
        await writer.db.delete(photoUploads)
        return record
      }),
  }
}
