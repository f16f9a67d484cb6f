import { difference } from 'es-toolkit/array/difference'
import { ServerError } from '@/core/api'
import type { Account } from '@/core/session'
import { photoQuery } from './photoQuery'
import { readPhotoKeys } from './references'

/** Older ones are fetched when they are looked at, which spares a new phone's data allowance. */
const FETCHED_AHEAD = 100

/** The server lacks this one photo or cannot read it, which must not hold up the others. */
const FAULTS_OF_ONE_PHOTO = [404, 500]

type Fetcher = Pick<Account, 'api' | 'journal' | 'photos' | 'queries'>

async function fetchPhoto(account: Fetcher, key: string): Promise<void> {
  try {
    await account.queries.client.fetchQuery(photoQuery(account, key))
  } catch (error) {
    if (!(error instanceof ServerError && FAULTS_OF_ONE_PHOTO.includes(error.status))) throw error
  }
}

async function keysNotOnPhone(account: Fetcher, amongNewest?: number): Promise<string[]> {
  const keys = (await account.journal.read(readPhotoKeys)).slice(0, amongNewest)
  return difference(keys, await account.photos.keys())
}

/** Brings other phones' newest photos to this one, to be at hand where there is no signal. */
export async function fetchRecentPhotos(account: Fetcher): Promise<void> {
  for (const key of await keysNotOnPhone(account, FETCHED_AHEAD)) await fetchPhoto(account, key)
}

/** Reports its progress before each photo. What it has fetched stays, also if it fails later. */
export async function fetchAllPhotos(
  account: Fetcher,
  onProgress: (fraction: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const keys = await keysNotOnPhone(account)
  for (const [index, key] of keys.entries()) {
    if (signal.aborted) return
    onProgress(index / keys.length)
    await fetchPhoto(account, key)
  }
}
