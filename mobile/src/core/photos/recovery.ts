import { z } from 'zod'
import { readLocal, writeLocal, type Journal } from '@/core/journal'
import type { PhotoFolder, Services } from '@/core/services'
import type { Account } from '@/core/session'

// Android may end the app while the camera is open, and hands over the photo at the next start.

const CAMERA_OPEN_FOR = 'camera open for'

export function recoveredKey(draftKey: string): string {
  return `recovered photos of ${draftKey}`
}

/** Moves temporary files into the folder, and returns their new keys. */
export async function keepPhotos(
  folder: PhotoFolder,
  uris: string[],
  newId: () => string,
): Promise<string[]> {
  const added = uris.map((uri) => ({ uri, key: newId() }))
  for (const { key, uri } of added) await folder.keep(key, uri)
  return added.map(({ key }) => key)
}

export function noteCameraOpenFor(journal: Journal, draftKey: string | null): Promise<void> {
  return journal.write(({ db }) => writeLocal(db, CAMERA_OPEN_FOR, draftKey))
}

/** Keeps such a photo where the draft that it was taken for will find it. */
export async function recoverPhotos(
  { journal, photos }: Account,
  { photoPicker, newId }: Services,
): Promise<void> {
  const draftKey = await journal.read((db) => readLocal(db, CAMERA_OPEN_FOR, z.string()))
  if (draftKey === null) return
  const keys = await keepPhotos(photos, await photoPicker.recover(), newId)
  await journal.write(async ({ db }) => {
    await writeLocal(db, CAMERA_OPEN_FOR, null)
    if (keys.length > 0) await writeLocal(db, recoveredKey(draftKey), keys)
  })
}
