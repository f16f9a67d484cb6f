import { difference } from 'es-toolkit/array/difference'
import { ServerError } from '@/core/api'
import type { Account } from '@/core/session'
import { photoQuery } from './photoQuery'
import { readPhotoKeys } from './references'

/** Older ones are fetched when they are looked at, which spares a new phone's data allowance. */
const FETCHED_AHEAD = 100

/** Brings other phones' newest photos to this one, to be at hand where there is no signal. */
export async function fetchRecentPhotos(account: Account): Promise<void> {
  const recent = (await account.journal.read(readPhotoKeys)).slice(0, FETCHED_AHEAD)
  for (const key of difference(recent, await account.photos.keys())) {
    try {
      await account.queries.client.fetchQuery(photoQuery(account, key))
    } catch (error) {
      const isNotUploadedYet = error instanceof ServerError && error.status === 404
      if (!isNotUploadedYet) throw error
    }
  }
}
