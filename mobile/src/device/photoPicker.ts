import * as ImagePicker from 'expo-image-picker'
import pLimit from 'p-limit'
import type { PhotoPicker, PickedPhoto, PickOptions } from '@/core/services'
import { failWrite } from './fullDisk'
import { shrink } from './shrink'
import { removePickedOriginals } from './temporaryFiles'

// A pick ends by removing every original, so the next must wait for it.
const inTurn = pLimit(1)

function pick(
  launch: typeof ImagePicker.getPendingResultAsync,
  options: PickOptions,
): Promise<PickedPhoto[]> {
  return inTurn(async () => {
    const result = await launch().catch(failWrite)
    const originals = result && 'assets' in result ? result.assets : null
    const photos: PickedPhoto[] = []
    try {
      // One at a time: ten decoded originals would not fit in memory.
      for (const { uri } of originals ?? []) photos.push(await shrink(uri, options))
    } finally {
      removePickedOriginals()
    }
    return photos
  })
}

export const photoPicker: PhotoPicker = {
  async take(options) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted ? pick(ImagePicker.launchCameraAsync, options) : 'denied'
  },
  choose(limit, options) {
    const selection = { allowsMultipleSelection: limit > 1, selectionLimit: limit }
    return pick(() => ImagePicker.launchImageLibraryAsync(selection), options)
  },
  recover: (options) => pick(ImagePicker.getPendingResultAsync, options),
}
