import { randomUUID } from 'node:crypto'
import { mkdtempSync } from 'node:fs'
import { join } from 'node:path'
import type { Credentials } from '@broodbook/domain/accounts'
import { onTestFinished } from 'vitest'
import type { Account, SessionServices } from '@/core/session/account'
import type { Login } from '@/core/session/login'
import { startSession, type Session } from '@/core/session/session'
import { clientOf } from '../testing/keeper'
import { diskPhotoFolder } from '../testing/photoFolder'
import type { TestServer } from '../testing/server'
import { databasesIn, memoryStore } from '../testing/storage'
import { overHttp } from './adapters'

/** A phone's storage and signal, which outlive the app on it. */
export interface Handset extends SessionServices {
  folder: string
}

export function newHandset(server: TestServer, adapter = overHttp): Handset {
  const folder = mkdtempSync(join(server.mediaDir, 'phone-'))
  return {
    folder,
    server: { url: server.url, adapter },
    databases: databasesIn(folder),
    secrets: memoryStore(),
    storage: memoryStore(),
    newId: randomUUID,
    region: null,
    photoFolder: (id) => diskPhotoFolder(join(folder, id)),
    removeTemporaryFiles: async () => undefined,
    reportError: () => undefined,
  }
}

/** The app's session without its screens. It syncs after each save, as the app does. */
export interface App {
  session: Session
  login(): Login | null
  /** Throws while nobody is signed in. */
  account(): Account
  signIn(credentials: Credentials): Promise<Account>
  signUp(credentials: Credentials): Promise<Account>
}

export async function startApp(handset: Handset): Promise<App> {
  const session = await startSession(handset)
  onTestFinished(session.close)

  function account(): Account {
    const open = session.state.getState().account
    if (!open) throw new Error('Not signed in')
    return open
  }

  async function enter(path: string, { email, password }: Credentials): Promise<Account> {
    const { data } = await clientOf(handset.server).post(path, { email, password })
    await session.signIn(data)
    return account()
  }

  return {
    session,
    login: () => session.state.getState().login,
    account,
    signIn: (credentials) => enter('/auth/login', credentials),
    signUp: (credentials) => enter('/auth/signup', credentials),
  }
}
