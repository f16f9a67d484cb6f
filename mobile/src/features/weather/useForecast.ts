import {
  FORECAST_HOURS,
  outlook,
  rateHours,
  type DayOutlook,
  type RatedHour,
} from '@broodbook/domain/weather'
import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { useEffect, useMemo } from 'react'
import { useServices } from '@/core/services'
import { useAccount, useJournalQuery } from '@/core/session'
import { useNow } from '@/core/time'
import { isStale, readForecast, renewForecast, type Site } from './cache'

const RETRY_MS = 5 * 60_000

interface Refresh {
  /** Why the cache could not be renewed. */
  failure: Error | null
  retry(): void
}

export interface Forecast extends Refresh {
  hours: RatedHour[]
  /** From today. Empty while there is nothing to show. */
  days: DayOutlook[]
  /** When it was fetched, once that is an hour ago. */
  staleFrom: string | null
}

export function useForecast({ apiaryId, lat, lon }: Site): Forecast {
  const now = useNow()
  const site = useMemo(() => ({ apiaryId, lat, lon }), [apiaryId, lat, lon])
  const { data: cached, error } = useJournalQuery(['forecast', site], (db) =>
    readForecast(db, site),
  )
  const staleFrom = cached && isStale(cached, now) ? cached.fetchedAt : null
  const refresh = useRefresh(site, cached === null || staleFrom !== null)

  const rated = useMemo(() => {
    const hours = rateHours(cached?.hours ?? [], site, now)
    return { hours: hours.slice(0, FORECAST_HOURS), days: outlook(hours, now) }
  }, [cached, site, now])
  return { ...rated, staleFrom, retry: refresh.retry, failure: error ?? refresh.failure }
}

function useRefresh(site: Site, isDue: boolean): Refresh {
  const { api, journal } = useAccount()
  const { onReconnect } = useServices()
  const enabled = useIsFocused() && isDue
  const { error, refetch } = useQuery({
    queryKey: ['forecast refresh', site],
    async queryFn() {
      await renewForecast(api, journal, site)
      return null
    },
    enabled,
    staleTime: RETRY_MS,
    refetchInterval: RETRY_MS,
  })
  useEffect(
    () => (enabled ? onReconnect(() => void refetch()) : undefined),
    [enabled, onReconnect, refetch],
  )

  return { failure: isDue ? error : null, retry: () => void refetch() }
}
