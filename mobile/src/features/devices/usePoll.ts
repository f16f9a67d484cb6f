import type { ProviderProblem } from '@broodbook/domain/devices'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useAccount } from '@/core/session'
import { poll, POLL_INTERVAL_MS } from './poll'

export const POLL = { queryKey: ['device poll'] }

/** How the last poll went. Everything that uses this shares one poll. */
export function usePoll(): UseQueryResult<ProviderProblem> {
  const { api, journal } = useAccount()
  return useQuery({
    ...POLL,
    queryFn: ({ signal }) => poll({ api, journal, signal }, new Date()),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: POLL_INTERVAL_MS,
  })
}
