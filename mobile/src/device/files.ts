import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { Files } from '@/core/services'

function withOpen<T>(file: File, mode: FileMode, work: (handle: FileHandle) => T): T {
  const handle = file.open(mode)
  try {
    return work(handle)
  } finally {
    handle.close()
  }
}

export const files: Files = {
  async pick() {
    // iOS always hands over a copy, outside the cache, and the module would leave that one behind.
    const copyToCacheDirectory = Platform.OS === 'android'
    const picked = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0]
    if (!picked) return null
    const file = new File(Paths.cache, 'picked')
    await new File(picked.uri).move(file, { overwrite: true })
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
    file.create({ overwrite: true })
    return {
      // On a full iPhone a handle throws, where appending with `file.write` would end the app.
      append: (bytes) => withOpen(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      share: () => shareAsync(file.uri, { mimeType }),
    }
  },
}
