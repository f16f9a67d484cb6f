import { ACCOUNT_DELETED } from '@broodbook/domain/accounts'
import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import {
  carryPreferences,
  loadSettings,
  takePreferences,
  type AnsweredSession,
  type SettingsStore,
} from '@/core/settings'
import { openAccount, type Account, type SessionServices } from './account'
import { journalFor, noteOwner, readOwners } from './journalOwners'
import { readLogin, removeLogin, saveLogin, type Login } from './login'
import { loadSpentTokens } from './spentTokens'

type SessionState = { account: Account; login: Login } | { account: null; login: null }

const SIGNED_OUT: SessionState = { account: null, login: null }

export interface Session {
  settings: SettingsStore
  state: StoreApi<SessionState>
  signIn(reply: AnsweredSession): Promise<void>
  /** Keeps the account's journal and its unsent work for its next sign-in. */
  signOut(account: Account): Promise<void>
  /** Signs out, and removes all that this phone holds of the account. */
  erase(account: Account): Promise<void>
  /** Makes the offered journal the account's own. */
  acceptOffer(account: Account): Promise<void>
  /** Removes the offered journal, and goes on with what the server has. */
  declineOffer(account: Account): Promise<void>
  noteEmail(account: Account, email: string): Promise<void>
  /** Tells the server of the sign-outs that it has not heard of. */
  sendSignOuts(): Promise<void>
  close(): Promise<void>
}

/** Opens the last signed-in account from what is on the phone, and waits for no server. */
export async function startSession(services: SessionServices): Promise<Session> {
  const { secrets, storage } = services
  const closing = new AbortController()
  const settings = await loadSettings(storage)
  const spentTokens = await loadSpentTokens(services, closing.signal)
  const state = createStore<SessionState>(() => SIGNED_OUT)
  const inTurn = pLimit(1)
  const report = (error: unknown): void => services.reportError('sync', error)

  /** A late reply or a second tap may concern an account that has since been left. */
  function ifStillOpen(account: Account, step: (login: Login) => Promise<void>): Promise<void> {
    return inTurn(async () => {
      const current = state.getState()
      if (current.account === account) await step(current.login)
    })
  }

  async function open(login: Login): Promise<void> {
    if (!login.hold) await noteOwner(storage, login)
    const account = await openAccount(services, settings, login, {
      onUnauthorized: (code) => void takeRefusal(account, code).catch(report),
      onEmail: (email) => void noteEmail(account, email).catch(report),
    })
    state.setState({ account, login })
  }

  async function enter(login: Login): Promise<void> {
    await saveLogin(secrets, login)
    await open(login)
  }

  async function amend(account: Account, login: Login): Promise<void> {
    state.setState({ account, login })
    await saveLogin(secrets, login)
    await noteOwner(storage, login)
  }

  async function leave(account: Account): Promise<void> {
    state.setState(SIGNED_OUT)
    await Promise.all([removeLogin(secrets), account.close()])
  }

  function takeRefusal(account: Account, code: string): Promise<void> {
    return ifStillOpen(account, (login) => {
      account.disconnect()
      if (code === ACCOUNT_DELETED) return amend(account, { ...login, hold: 'deleted' })
      settings.setState({ lapsedEmail: login.email })
      return leave(account)
    })
  }

  function noteEmail(account: Account, email: string): Promise<void> {
    return ifStillOpen(account, async (login) => {
      if (email !== login.email) await amend(account, { ...login, email })
    })
  }

  function signIn({ token, user }: AnsweredSession): Promise<void> {
    return inTurn(async () => {
      const { id, email } = user
      const unsent = settings.getState().preferences[id]?.unsent ?? {}
      takePreferences(settings, user, unsent)
      await enter({ id, email, token, ...(await journalFor(services, user)) })
      settings.setState({ lapsedEmail: null })
      void spentTokens.send()
    })
  }

  function signOut(account: Account): Promise<void> {
    return ifStillOpen(account, async ({ token }) => {
      await spentTokens.add(token)
      await leave(account)
    })
  }

  async function erase(account: Account): Promise<void> {
    await ifStillOpen(account, async ({ token }) => {
      state.setState(SIGNED_OUT)
      // The login goes last. If this is cut off, the account opens again and can be erased again.
      await account.erase()
      await spentTokens.add(token)
      await removeLogin(secrets)
    })
    // The account may have been signed out while the server was deleting it.
    await account.erase()
    settings.setState({ lapsedEmail: null })
  }

  /** The new account does not know the journal's cursor, so sync sends it everything. */
  function acceptOffer(account: Account): Promise<void> {
    return ifStillOpen(account, async ({ hold, ...login }) => {
      const earlier = (await readOwners(storage))[login.journalId]
      if (earlier) carryPreferences(settings, earlier.id, login.id, services.region)
      await account.close()
      await enter(login)
    })
  }

  function declineOffer(account: Account): Promise<void> {
    return ifStillOpen(account, async ({ hold, ...login }) => {
      await account.erase()
      await enter({ ...login, ...(await journalFor(services, login)) })
    })
  }

  async function close(): Promise<void> {
    closing.abort()
    await inTurn(() => state.getState().account?.close())
  }

  const saved = await readLogin(secrets)
  if (saved) await open(saved)
  void spentTokens.send()
  return {
    settings,
    state,
    signIn,
    signOut,
    erase,
    acceptOffer,
    declineOffer,
    noteEmail,
    sendSignOuts: spentTokens.send,
    close,
  }
}
