import { throttle } from 'es-toolkit/function/throttle'
import { useCallback, useEffect } from 'react'
import { useServices } from '@/core/services'
import { useAccount } from '@/core/session'
import { fetchRecentPhotos } from './fetchPhotos'
import { recoverPhotos } from './recovery'
import { sweepPhotos } from './sweepPhotos'

/** Long enough for the app to have started. */
const SWEEP_AFTER_MS = 30_000
const BETWEEN_FETCHES_MS = 2 * 60_000

/** Looks after the photo folder. Its failures are not shown, since each job comes round again. */
export function PhotoUpkeep(): null {
  const account = useAccount()
  const services = useServices()
  const report = useCallback((error: unknown) => services.reportError('photos', error), [services])

  useEffect(() => {
    recoverPhotos(account, services).catch(report)
    const sweep = (): void => void sweepPhotos(account.journal, account.photos).catch(report)
    const timer = setTimeout(sweep, SWEEP_AFTER_MS)
    return () => clearTimeout(timer)
  }, [account, services, report])

  useEffect(() => {
    const fetchSoon = throttle(
      () => void fetchRecentPhotos(account).catch(report),
      BETWEEN_FETCHES_MS,
    )
    const stop = account.sync.status.subscribe((status, before) => {
      if (before.running && !status.running && !status.failure) fetchSoon()
    })
    return () => {
      stop()
      fetchSoon.cancel()
    }
  }, [account, report])

  return null
}
