import { preferences, type SessionReply } from '@broodbook/domain/accounts'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { loadSettings, putPreferences, type SettingsStore } from '@/core/settings'
import {
  databaseName,
  openAccount,
  type Account,
  type Login,
  type SessionServices,
} from './account'

const LOGIN_KEY = 'login'

export interface Session {
  settings: SettingsStore
  state: StoreApi<{ account: Account | null }>
  signIn(reply: SessionReply): Promise<void>
  /** Keeps the account's journal and its unsent work for its next sign-in. */
  signOut(account: Account): Promise<void>
  /** Signs out, and removes all that this phone holds of the account. */
  erase(account: Account): Promise<void>
}

/** Opens the last signed-in account from what is on the phone, with no call to the server. */
export async function startSession(services: SessionServices): Promise<Session> {
  const settings = await loadSettings(services.storage)
  const state = createStore<{ account: Account | null }>(() => ({ account: null }))

  async function open(login: Login): Promise<void> {
    const account = await openAccount(services, settings, login, () => void signOut(account))
    state.setState({ account })
  }

  async function signIn({ token, user }: SessionReply): Promise<void> {
    const login: Login = { id: user.id, email: user.email, token }
    const unsent = settings.getState().preferences[user.id]?.unsent ?? {}
    putPreferences(settings, user.id, { synced: preferences.parse(user), unsent })
    await services.secrets.setItem(LOGIN_KEY, JSON.stringify(login))
    await open(login)
  }

  async function signOut(account: Account): Promise<void> {
    if (state.getState().account !== account) return
    state.setState({ account: null })
    await Promise.all([services.secrets.removeItem(LOGIN_KEY), account.close()])
  }

  async function erase(account: Account): Promise<void> {
    await signOut(account)
    // A 401 may have signed it out a moment ago, and an open database cannot be removed.
    await account.close()
    putPreferences(settings, account.id, undefined)
    await services.databases.remove(databaseName(account.id))
    for (const key of await account.photos.keys()) await account.photos.remove(key)
  }

  const saved = await services.secrets.getItem(LOGIN_KEY)
  if (saved) await open(JSON.parse(saved) as Login)
  return { settings, state, signIn, signOut, erase }
}
