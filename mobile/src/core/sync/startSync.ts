import { getTableName } from 'drizzle-orm'
import { debounce } from 'es-toolkit/function/debounce'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Api } from '@/core/api'
import { outbox, photoUploads, type Journal } from '@/core/journal'
import type { PhotoFolder, ReportError } from '@/core/services'
import { hasMoreToSync } from './batch'
import { retrying } from './retrying'
import { syncRecords } from './syncRecords'
import { retakeNewerRecords } from './takeRecords'
import { uploadPhotos } from './uploadPhotos'

const BETWEEN_PULLS_MS = 60_000

export interface SyncStatus {
  running: boolean
  /** Why the last try failed, or null when it worked. */
  failure: unknown
  /** The same for the photos that wait. */
  photoFailure: unknown
  /** How many records and photos the server has refused since the app started. */
  refusals: number
}

export interface Sync {
  status: StoreApi<SyncStatus>
  /** Syncs now, without waiting out a backoff. */
  request(): void
  /** Syncs now, and resolves once all has had its try. A failure shows in `status`. */
  run(): Promise<void>
}

interface Parts {
  journal: Journal
  api: Api
  photos: PhotoFolder
  signal: AbortSignal
  reportError: ReportError
}

/**
 * Syncs after every save, on request, and a minute after the last time. Photos go apart, so that
 * they never hold up a record.
 */
export function startSync({ journal, api, photos, signal, reportError }: Parts): Sync {
  const status = createStore<SyncStatus>(() => ({
    running: false,
    failure: null,
    photoFailure: null,
    refusals: 0,
  }))
  const countRefusals = (more: number): void =>
    status.setState(({ refusals }) => ({ refusals: refusals + more }))

  const retried = (job: () => Promise<void>): (() => void) => retrying(job, signal, reportError)
  const pullLater = debounce(() => requestRecords(), BETWEEN_PULLS_MS, { signal })

  const requestRecords = retried(async () => {
    pullLater.cancel()
    status.setState({ running: true })
    try {
      await syncRecords(journal, api, {
        reportError,
        onRoundTrip(refusals) {
          // Whatever stopped the records stopped the photos too.
          if (status.getState().failure) status.setState({ failure: null, photoFailure: null })
          countRefusals(refusals)
        },
      })
      pullLater()
    } catch (failure) {
      status.setState({ failure })
      throw failure
    } finally {
      status.setState({ running: false })
    }
  })

  const requestPhotos = retried(async () => {
    try {
      await uploadPhotos(journal, api, photos, countRefusals)
    } catch (photoFailure) {
      status.setState({ photoFailure })
      throw photoFailure
    }
  })

  // Sync changes the outbox too, when it clears it. That must not start another round trip.
  const requestIfWaiting = retried(async () => {
    if (await journal.read(hasMoreToSync)) void requestRecords()
  })

  journal.onChange((tables) => {
    if (tables.has(getTableName(outbox))) void requestIfWaiting()
    if (tables.has(getTableName(photoUploads))) {
      status.setState({ photoFailure: null })
      void requestPhotos()
    }
  })

  // This may be the first start after an update.
  const retake = retried(() => journal.write(({ db }) => retakeNewerRecords(db)))
  void retake()

  return {
    status,
    request() {
      void requestRecords()
      void requestPhotos()
    },
    async run() {
      await requestRecords()
      await requestPhotos()
    },
  }
}
