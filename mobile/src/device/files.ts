import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Files } from '@/core/services'
import { failWrite, writing } from './fullDisk'

function withOpen<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode)
  try {
    return work(handle)
  } finally {
    handle.close()
  }
}

async function bringIntoCache(picked: File): Promise<File> {
  const file = new File(Paths.cache, 'picked')
  // iOS hands over a copy, which must not stay behind. Android hands over the keeper's own file.
  if (Platform.OS === 'ios') await picked.move(file, { overwrite: true })
  else await picked.copy(file, { overwrite: true })
  return file
}

export const files: Files = {
  async pick() {
    // The module's own copy would be made on Android's main thread, and freeze the app.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0]
    if (!picked) return null
    const file = await bringIntoCache(new File(picked.uri)).catch(failWrite)
    return {
      name: picked.name,
      size: file.size,
      read: async (offset, length) =>
        withOpen(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset
          return handle.readBytes(length)
        }),
    }
  },
  create(name, mimeType) {
    const file = new File(Paths.cache, name)
    writing(() => file.create({ overwrite: true }))
    return {
      // On a full iPhone a handle throws, where appending with `file.write` would end the app.
      append: (bytes) =>
        writing(() => withOpen(file, FileMode.Append, (handle) => handle.writeBytes(bytes))),
      share: () => shareAsync(file.uri, { mimeType }),
    }
  },
}
