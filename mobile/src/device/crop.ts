import { ImageManipulator } from 'expo-image-manipulator'
import type { Crop } from '@/core/services'

export const crop: Crop = async (uri, squares) => {
  // Decoded once. A view of the whole photo for each square would take 12 MB apiece.
  const loading = ImageManipulator.manipulate(uri)
  const photo = await loading.renderAsync()
  const uris: string[] = []
  for (const { left, top, side } of squares) {
    const cropping = ImageManipulator.manipulate(photo)
    cropping.crop({ originX: left, originY: top, width: side, height: side })
    const square = await cropping.renderAsync()
    uris.push((await square.saveAsync()).uri)
    for (const held of [square, cropping]) held.release()
  }
  for (const held of [photo, loading]) held.release()
  return uris
}
