import { photoRef } from '@broodbook/domain/media'
import { eq, isNull } from 'drizzle-orm'
import { shuffle } from 'es-toolkit/array/shuffle'
import { ServerError, type Api } from '@/core/api'
import { photoUploads, type Db, type Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'

const TIMEOUT_MS = 180_000

/** Uploads the waiting photos one by one, and tells how many the server refused. */
export async function uploadPhotos(
  journal: Journal,
  api: Api,
  folder: PhotoFolder,
  onRefusals?: (count: number) => void,
): Promise<void> {
  const waiting = await journal.read((db) =>
    db.select().from(photoUploads).where(isNull(photoUploads.refusal)),
  )
  let refusals = 0
  try {
    // In a fixed order, one photo that always fails would hold up all those behind it.
    for (const { key } of shuffle(waiting)) {
      // A photo taken on another phone is that phone's to upload.
      const refusal = (await folder.uriOf(key)) ? await offer(api, folder, key) : null
      await journal.write(({ db }) => settlePhoto(db, key, refusal))
      if (refusal) refusals += 1
    }
  } finally {
    onRefusals?.(refusals)
  }
}

async function settlePhoto(db: Db, key: string, refusal: string | null): Promise<void> {
  const thisPhoto = eq(photoUploads.key, key)
  if (refusal) await db.update(photoUploads).set({ refusal }).where(thisPhoto)
  else await db.delete(photoUploads).where(thisPhoto)
}

export async function uploadPhoto(api: Api, folder: PhotoFolder, key: string): Promise<void> {
  const data = new FormData()
  data.append('key', key)
  await folder.attach(key, data)
  await api(photoRef, { method: 'post', url: '/media', data, timeout: TIMEOUT_MS })
}

/** Returns the code of the server's refusal, if it refuses. */
async function offer(api: Api, folder: PhotoFolder, key: string): Promise<string | null> {
  try {
    await uploadPhoto(api, folder, key)
    return null
  } catch (error) {
    if (error instanceof ServerError && error.isRefusal) return error.code
    throw error
  }
}
