import { keptPiece, type KeptPiece } from '@broodbook/domain/varroaAnalysis'
import { z } from 'zod'
import type { PhotoFolder, PickedPhoto } from '@/core/services'

export const keptPhoto = z.object({ key: z.string(), pieces: z.array(keptPiece) })

export type KeptPhoto = z.output<typeof keptPhoto>

/** Moves temporary files into the folder, each under a new key. */
export async function keepPhotos(
  folder: PhotoFolder,
  picked: PickedPhoto[],
  newId: () => string,
): Promise<KeptPhoto[]> {
  async function keep(uri: string): Promise<string> {
    const key = newId()
    await folder.keep(key, uri)
    return key
  }

  const kept: KeptPhoto[] = []
  for (const photo of picked) {
    const pieces: KeptPiece[] = []
    for (const piece of photo.pieces) pieces.push({ key: await keep(piece.uri), box: piece.box })
    kept.push({ key: await keep(photo.uri), pieces })
  }
  return kept
}
