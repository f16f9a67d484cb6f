import { MAX_PHOTO_SIDE } from '@broodbook/domain/media'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import pLimit from 'p-limit'
import type { PhotoPicker } from '@/core/services'
import { removePickedOriginals } from './temporaryFiles'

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

// A pick ends by removing every original, so the next must wait for it.
const inTurn = pLimit(1)

function pick(launch: typeof ImagePicker.getPendingResultAsync): Promise<string[]> {
  return inTurn(async () => {
    const result = await launch()
    const originals = result && 'assets' in result ? result.assets : null
    const uris: string[] = []
    try {
      // One at a time: ten decoded originals would not fit in memory.
      for (const { uri } of originals ?? []) uris.push(await shrink(uri))
    } finally {
      removePickedOriginals()
    }
    return uris
  })
}

export const photoPicker: PhotoPicker = {
  async take() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync()
    return granted ? pick(ImagePicker.launchCameraAsync) : 'denied'
  },
  choose(limit) {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit }
    return pick(() => ImagePicker.launchImageLibraryAsync(options))
  },
  recover: () => pick(ImagePicker.getPendingResultAsync),
}
