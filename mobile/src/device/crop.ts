import { ImageManipulator } from 'expo-image-manipulator'
import type { Crop } from '@/core/services'
import { saveBox, withImage } from './images'

// Decoded once. A view of the whole photo for each box would take 12 MB apiece.
export const crop: Crop = (uri, boxes) =>
  withImage(ImageManipulator.manipulate(uri), async (photo) => {
    const uris: string[] = []
    for (const box of boxes) uris.push(await saveBox(photo, box))
    return uris
  })
