import { useState } from 'react'
import { fetchAllPhotos } from '@/core/photos'
import { useServices } from '@/core/services'
import { useAccount, useLogin } from '@/core/session'

interface Fetching {
  fraction: number
  skip(): void
}

/** Fetches other phones' photos for an export, which goes ahead whatever becomes of that. */
export function usePhotoFetch(): [Fetching | null, fetch: () => Promise<void>] {
  const account = useAccount()
  const isHeld = Boolean(useLogin()?.hold)
  const { reportError } = useServices()
  const [fetching, setFetching] = useState<Fetching | null>(null)

  async function fetch(): Promise<void> {
    if (isHeld) return
    const stop = new AbortController()
    // Skipping does not wait for the photo under way, which a weak signal can hold up for minutes.
    await new Promise<void>((skip) => {
      void fetchAllPhotos(account, (fraction) => setFetching({ fraction, skip }), stop.signal)
        .catch((error: unknown) => reportError('photos', error))
        .then(skip)
    })
    stop.abort()
    setFetching(null)
  }

  return [fetching, fetch]
}
