import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useAccount } from '@/core/session'
import { BUSY_PAUSE_MS, poll, POLL_INTERVAL_MS, type PollOutcome } from './poll'

export const POLL = { queryKey: ['device poll'] }

function pauseAfter({ state }: { state: { data?: PollOutcome } }): number {
  return state.data === 'busy' ? BUSY_PAUSE_MS : POLL_INTERVAL_MS
}

/** How the last poll went. Everything that uses this shares one poll. */
export function usePoll(): UseQueryResult<PollOutcome> {
  const { api, journal } = useAccount()
  return useQuery({
    ...POLL,
    queryFn: ({ signal }) => poll({ api, journal, signal }, new Date()),
    staleTime: pauseAfter,
    refetchInterval: pauseAfter,
  })
}
