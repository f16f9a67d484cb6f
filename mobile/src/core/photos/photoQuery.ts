import { z } from 'zod'
import type { Account } from '@/core/session'

const TIMEOUT_MS = 120_000

// A Wi-Fi login page also answers 200, and must not be kept as the photo.
const jpeg = z
  .custom<ArrayBuffer>()
  .transform((body) => new Uint8Array(body))
  .refine((bytes) => bytes[0] === 0xff && bytes[1] === 0xd8)

interface PhotoQuery {
  queryKey: string[]
  queryFn(): Promise<string | null>
}

/** Where a photo is on this phone. One taken on another phone is fetched and kept. */
export function photoQuery(
  { api, photos }: Pick<Account, 'api' | 'photos'>,
  key: string,
): PhotoQuery {
  return {
    queryKey: ['photo', key],
    async queryFn() {
      const kept = await photos.uriOf(key)
      if (kept) return kept
      const url = `/media/${key}`
      await photos.write(
        key,
        await api(jpeg, { url, responseType: 'arraybuffer', timeout: TIMEOUT_MS }),
      )
      return photos.uriOf(key)
    },
  }
}
