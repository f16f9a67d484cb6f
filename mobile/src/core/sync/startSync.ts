import { getTableName } from 'drizzle-orm'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Api } from '@/core/api'
import { outbox, photoUploads, type Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { hasMoreToSync } from './batch'
import { retrying } from './retrying'
import { syncRecords } from './syncRecords'
import { uploadPhotos } from './uploadPhotos'

export interface SyncStatus {
  running: boolean
  /** Why the last try failed, or null when it worked. */
  failure: unknown
  /** How many records and photos the server has refused since the app started. */
  refusals: number
}

export interface Sync {
  status: StoreApi<SyncStatus>
  /** Syncs now, without waiting out a backoff. */
  request(): void
}

interface Parts {
  journal: Journal
  api: Api
  photos: PhotoFolder
  signal: AbortSignal
}

/** Syncs after every save and on request. Photos go apart, so that they never hold up a record. */
export function startSync({ journal, api, photos, signal }: Parts): Sync {
  const status = createStore<SyncStatus>(() => ({
    running: false,
    failure: null,
    refusals: 0,
  }))
  const countRefusals = (more: number): void =>
    status.setState(({ refusals }) => ({ refusals: refusals + more }))

  const requestRecords = retrying(async () => {
    status.setState({ running: true })
    try {
      await syncRecords(journal, api, {
        onRoundTrip(refusals) {
          status.setState({ failure: null })
          countRefusals(refusals)
        },
      })
    } catch (failure) {
      status.setState({ failure })
      throw failure
    } finally {
      status.setState({ running: false })
    }
  }, signal)

  const requestPhotos = retrying(
    async () => countRefusals(await uploadPhotos(journal, api, photos)),
    signal,
  )

  // Sync changes the outbox too, when it clears it. That must not start another round trip.
  const requestIfWaiting = retrying(async () => {
    if (await journal.read(hasMoreToSync)) requestRecords()
  }, signal)

  journal.onChange((tables) => {
    if (tables.has(getTableName(outbox))) requestIfWaiting()
    if (tables.has(getTableName(photoUploads))) requestPhotos()
  })

  return {
    status,
    request() {
      requestRecords()
      requestPhotos()
    },
  }
}
