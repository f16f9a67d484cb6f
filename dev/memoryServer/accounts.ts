import { randomUUID } from 'node:crypto'
import {
  DEFAULT_PREFERENCES,
  preferencesRequest,
  signInRequest,
  signUpRequest,
  type Credentials,
  type Preferences,
  type SessionReply,
  type User,
} from '@broodbook/domain/accounts'
import { Refused, type Handlers } from './calls'

export interface MemoryAccounts {
  /** The signed-in user of each token. */
  sessions: Map<string, User>
  signUp(given: Credentials & Partial<Preferences>): SessionReply
  handlers: Handlers
}

export function memoryAccounts(): MemoryAccounts {
  const accounts = new Map<string, { user: User; password: string }>()
  const sessions = new Map<string, User>()

  function startSession(user: User): SessionReply {
    const token = randomUUID()
    sessions.set(token, user)
    return { token, user }
  }

  const signUp: MemoryAccounts['signUp'] = ({ password, ...given }) => {
    if (accounts.has(given.email)) throw new Refused(422, 'invalid', { email: 'email_taken' })
    const user = {
      ...DEFAULT_PREFERENCES,
      ...given,
      id: randomUUID(),
      createdAt: new Date().toISOString(),
    }
    accounts.set(user.email, { user, password })
    return startSession(user)
  }

  const handlers: Handlers = {
    'POST /auth/signup': ({ body }) => signUp(signUpRequest.parse(body)),
    'POST /auth/login'({ body }) {
      const { email, password } = signInRequest.parse(body)
      const account = accounts.get(email)
      if (account?.password !== password)
        throw new Refused(422, 'invalid', { password: 'wrong_credentials' })
      return startSession(account.user)
    },
    'POST /auth/reset': () => undefined,
    'POST /auth/logout': ({ token }) => void sessions.delete(token),
    'GET /account': ({ token }) => sessions.get(token),
    'PATCH /account': ({ token, body }) =>
      Object.assign(sessions.get(token) ?? {}, preferencesRequest.parse(body)),
    'DELETE /account'({ token }) {
      accounts.delete(sessions.get(token)?.email ?? '')
      sessions.delete(token)
    },
  }
  return { sessions, signUp, handlers }
}
