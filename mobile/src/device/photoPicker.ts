import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import type { PhotoPicker } from '@/core/services'

/** Always encodes anew, since the original may be HEIC and may hold its position. */
async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // The picker may give a size of 0, so the decoded picture is measured.
  const original = await context.renderAsync()
  if (Math.max(original.width, original.height) > MAX_PHOTO_SIDE) {
    context.resize(
      original.width > original.height ? { width: MAX_PHOTO_SIDE } : { height: MAX_PHOTO_SIDE },
    )
  }
  const shrunk = await context.renderAsync()
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  for (const held of [shrunk, original, context]) held.release()
  return saved.uri
}

async function shrinkAll({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris: string[] = []
  // One at a time: ten decoded originals would not fit in memory.
  for (const { uri } of assets ?? []) uris.push(await shrink(uri))
  return uris
}

export const photoPicker: PhotoPicker = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted ? shrinkAll(await ImagePicker.launchCameraAsync()) : 'denied'
  },
  async choose(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit }
    return shrinkAll(await ImagePicker.launchImageLibraryAsync(options))
  },
  async recover() {
    const pending = await ImagePicker.getPendingResultAsync()
    return pending && 'assets' in pending ? shrinkAll(pending) : []
  },
}
