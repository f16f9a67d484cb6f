import { z } from 'zod'
import { readLocal, writeLocal, type Journal } from '@/core/journal'
import type { PickOptions, Services } from '@/core/services'
import type { Account } from '@/core/session'
import { keepPhotos } from './keepPhotos'

// Android may end the app while the camera is open, and hands over the photo at the next start.

const CAMERA_OPEN_FOR = 'camera open for'
const CAMERA_CUTS_PIECES = 'camera cuts pieces'

export function recoveredKey(draftKey: string): string {
  return `recovered photos of ${draftKey}`
}

export function noteCameraOpenFor(
  journal: Journal,
  draftKey: string | null,
  { inPieces }: PickOptions,
): Promise<void> {
  return journal.write(async ({ db }) => {
    await writeLocal(db, CAMERA_OPEN_FOR, draftKey)
    await writeLocal(db, CAMERA_CUTS_PIECES, inPieces)
  })
}

/** Keeps such a photo where the draft that it was taken for will find it. */
export async function recoverPhotos(
  { journal, photos }: Account,
  { photoPicker, newId }: Services,
): Promise<void> {
  const draftKey = await journal.read((db) => readLocal(db, CAMERA_OPEN_FOR, z.string()))
  if (draftKey === null) return
  const cuts = await journal.read((db) => readLocal(db, CAMERA_CUTS_PIECES, z.boolean()))
  const kept = await keepPhotos(
    photos,
    await photoPicker.recover({ inPieces: cuts ?? false }),
    newId,
  )
  await journal.write(async ({ db }) => {
    await writeLocal(db, CAMERA_OPEN_FOR, null)
    if (kept.length > 0) await writeLocal(db, recoveredKey(draftKey), kept)
  })
}
