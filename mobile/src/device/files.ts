import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { Files } from '@/core/services'

export const files: Files = {
  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0]
    if (!picked) return null
    const file = new File(picked.uri)
    return {
      name: picked.name,
      size: file.size,
      async read(offset, length) {
        const handle = file.open(FileMode.ReadOnly)
        try {
          handle.offset = offset
          return handle.readBytes(length)
        } finally {
          handle.close()
        }
      },
    }
  },
  create(name, mimeType) {
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    }
  },
}
