import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useServices } from '@/core/services'
import { AccountContext, useSession } from '@/core/session'
import { useOnForeground } from '@/core/time'

/** Gives the signed-in screens their account, and syncs it at start, on return and on reconnecting. */
export function AccountShell({ children }: { children: ReactNode }): ReactNode {
  const { onReconnect } = useServices()
  const account = useStore(useSession().state, (state) => state.account)

  useOnForeground(() => account?.sync.request())
  useEffect(() => {
    account?.sync.request()
    return onReconnect(() => account?.sync.request())
  }, [account, onReconnect])

  if (!account) return null
  return (
    <AccountContext value={account} key={account.id}>
      <QueryClientProvider client={account.queries.client}>{children}</QueryClientProvider>
    </AccountContext>
  )
}
