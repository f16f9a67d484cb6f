import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import { fitWithin, planPieces } from '@broodbook/domain/varroaAnalysis'
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator'
import type { PickedPhoto, PickOptions } from '@/core/services'
import { saveBox, saveJpeg, withImage } from './images'

const PHOTO_QUALITY = 0.85

function cutPieces(original: ImageRef): Promise<PickedPhoto['pieces']> {
  const { size, boxes } = planPieces(original)
  return withImage(ImageManipulator.manipulate(original).resize(size), async (reduced) => {
    const pieces: PickedPhoto['pieces'] = []
    for (const box of boxes) pieces.push({ box, uri: await saveBox(reduced, box) })
    return pieces
  })
}

/** Always encodes anew, since the original may be HEIC and may hold its position. */
export function shrink(uri: string, { inPieces }: PickOptions): Promise<PickedPhoto> {
  return withImage(ImageManipulator.manipulate(uri), async (original) => {
    // The picker may give a size of 0, so the decoded picture is measured.
    const shrinking = ImageManipulator.manipulate(original).resize(
      fitWithin(original, MAX_PHOTO_SIDE),
    )
    return {
      uri: await saveJpeg(shrinking, PHOTO_QUALITY),
      pieces: inPieces ? await cutPieces(original) : [],
    }
  })
}
