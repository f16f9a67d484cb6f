import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useAccount } from '@/core/session'
import { photoQuery } from './photoQuery'

const RETRY_MS = 15_000

/** Keeps trying while it is on screen, since a record can reach this phone before its photo. */
export function usePhotoUri(key: string): UseQueryResult<string | null> {
  return useQuery({
    ...photoQuery(useAccount(), key),
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  })
}
