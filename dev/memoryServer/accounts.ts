import { randomUUID } from 'node:crypto'
import {
  ACCOUNT_DELETED,
  DEFAULT_PREFERENCES,
  emailChangeRequest,
  passwordChangeRequest,
  preferencesRequest,
  signInRequest,
  signUpRequest,
  type Credentials,
  type Preferences,
  type SessionReply,
  type User,
} from '@broodbook/domain/accounts'
import { Refused, type Call, type Handlers } from './calls'

export interface MemoryAccounts {
  /** The signed-in user of each token. */
  sessions: Map<string, User>
  /** Throws the 401 for a call that needs a token and has no good one. */
  admit(call: Call): void
  signUp(given: Credentials & Partial<Preferences>): SessionReply
  remove(user: User): void
  /** As a restore from a backup that is older than every account. */
  forgetAll(): void
  handlers: Handlers
}

export function memoryAccounts(): MemoryAccounts {
  const passwords = new Map<User, string>()
  const sessions = new Map<string, User>()
  const deletedSessions = new Set<string>()

  const withEmail = (email: string): User | undefined =>
    [...passwords.keys()].find((user) => user.email === email)

  function userOf(token: string): User {
    const user = sessions.get(token)
    if (!user) throw new Refused(401, deletedSessions.has(token) ? ACCOUNT_DELETED : 'unauthorized')
    return user
  }

  function checked(user: User | undefined, password: string): User {
    if (user && passwords.get(user) === password) return user
    throw new Refused(422, 'invalid', { password: 'wrong_credentials' })
  }

  function refuseIfTaken(email: string): void {
    if (withEmail(email)) throw new Refused(422, 'invalid', { email: 'email_taken' })
  }

  function startSession(user: User): SessionReply {
    const token = randomUUID()
    sessions.set(token, user)
    return { token, user }
  }

  const signUp: MemoryAccounts['signUp'] = ({ password, ...given }) => {
    refuseIfTaken(given.email)
    const createdAt = new Date().toISOString()
    const user = { ...DEFAULT_PREFERENCES, ...given, id: randomUUID(), createdAt }
    passwords.set(user, password)
    return startSession(user)
  }

  function remove(user: User): void {
    passwords.delete(user)
    for (const [token, owner] of sessions) {
      if (owner !== user) continue
      sessions.delete(token)
      deletedSessions.add(token)
    }
  }

  function forgetAll(): void {
    passwords.clear()
    sessions.clear()
  }

  const handlers: Handlers = {
    'GET /operator': () => ({ operator: null }),
    'POST /auth/signup': ({ body }) => signUp(signUpRequest.parse(body)),
    'POST /auth/login'({ body }) {
      const { email, password } = signInRequest.parse(body)
      return startSession(checked(withEmail(email), password))
    },
    'POST /auth/reset': () => undefined,
    'POST /auth/logout': ({ token }) => void sessions.delete(token),
    'GET /account': ({ token }) => userOf(token),
    'PATCH /account': ({ token, body }) =>
      Object.assign(userOf(token), preferencesRequest.parse(body)),
    'POST /account/password'({ token, body }) {
      const { password, newPassword } = passwordChangeRequest.parse(body)
      passwords.set(checked(userOf(token), password), newPassword)
    },
    'POST /account/email'({ token, body }) {
      const { email, password } = emailChangeRequest.parse(body)
      const user = checked(userOf(token), password)
      if (email !== user.email) refuseIfTaken(email)
      return Object.assign(user, { email })
    },
    'DELETE /account': ({ token }) => remove(userOf(token)),
  }

  function admit({ path, token }: Call): void {
    if (!path.startsWith('/auth/') && path !== '/operator') userOf(token)
  }
  return { sessions, admit, signUp, remove, forgetAll, handlers }
}
