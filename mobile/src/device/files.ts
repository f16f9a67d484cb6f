import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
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
    const picked = (await getDocumentAsync()).assets?.[0]
    if (!picked) return null
    const file = new File(picked.uri)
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
