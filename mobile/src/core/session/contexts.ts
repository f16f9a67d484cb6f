import { createContext, use } from 'react'
import type { Account } from './account'
import type { Session } from './session'

export const SessionContext = createContext<Session | null>(null)
export const AccountContext = createContext<Account | null>(null)

export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) throw new Error('The session has not started')
  return session
}

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('Only a signed-in screen has an account')
  return account
}
