import { MAX_UPLOAD_BYTES } from '@broodbook/domain/media'
import { isStorageFull } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import type { ReportProgress } from './addRecords'
import type { ZippedPhotos } from './zipContents'

export interface Added {
  added: number
  damagedPhotos: number
}

/** Where there are photos, they get the first half of the progress bar. */
export function shareProgress(
  photoCount: number,
  onProgress?: ReportProgress,
): Record<'ofPhotos' | 'ofRecords', ReportProgress> {
  const share = photoCount > 0 ? 0.5 : 0
  return {
    ofPhotos: async (done) => onProgress?.(done * share),
    ofRecords: async (done) => onProgress?.(share + done * (1 - share)),
  }
}

function unlessPhoneIsFull(error: unknown): null {
  if (isStorageFull(error)) throw error
  return null
}

/** Returns the keys of the photos that cannot be read. A full phone still throws. */
export async function copyPhotos(
  keys: string[],
  zipped: ZippedPhotos,
  folder: Pick<PhotoFolder, 'write'>,
  onProgress: ReportProgress,
): Promise<string[]> {
  const damaged: string[] = []
  for (const [index, key] of keys.entries()) {
    const file = zipped.get(key)
    const photo =
      file && file.size <= MAX_UPLOAD_BYTES && (await file.unpack().catch(unlessPhoneIsFull))
    if (photo) await folder.write(key, photo)
    else damaged.push(key)
    await onProgress((index + 1) / keys.length)
  }
  return damaged
}
