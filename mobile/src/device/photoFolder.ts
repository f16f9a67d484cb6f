import { Directory, File, Paths } from 'expo-file-system'
import type { PhotoFolder } from '@/core/services'
import { writing } from './fullDisk'

declare global {
  interface FormData {
    /** React Native uploads a file by its address. */
    append(name: string, file: { uri: string; name: string; type: string }): void
  }
}

/** In the documents folder, which the system never empties. Its path changes with iOS updates. */
export function photoFolder(accountId: string): PhotoFolder {
  const folder = new Directory(Paths.document, 'photos', accountId)
  folder.create({ intermediates: true, idempotent: true })
  const fileOf = (key: string): File => new File(folder, `${key}.jpg`)

  return {
    keep: (key, temporaryUri) => new File(temporaryUri).move(fileOf(key)),
    uriOf: async (key) => (fileOf(key).exists ? fileOf(key).uri : null),
    async attach(key, form) {
      form.append('file', { uri: fileOf(key).uri, name: `${key}.jpg`, type: 'image/jpeg' })
    },
    read: (key) => fileOf(key).bytes(),
    async write(key, jpeg) {
      // Written aside and moved, so that a full phone never keeps half a photo.
      const partial = new File(Paths.cache, `${key}.jpg`)
      writing(() => partial.write(jpeg))
      await partial.move(fileOf(key), { overwrite: true })
    },
    keys: async () => folder.list().map((file) => file.name.replace('.jpg', '')),
    remove: async (key) => fileOf(key).delete(),
  }
}
