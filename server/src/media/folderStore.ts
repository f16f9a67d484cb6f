import { randomUUID } from 'node:crypto'
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { PhotoStore } from './photoStore'

export function folderStore(root: string): PhotoStore {
  const pathOf = (ownerId: string, key: string): string => join(root, ownerId, `${key}.jpg`)

  return {
    async put(ownerId, key, jpeg) {
      await mkdir(join(root, ownerId), { recursive: true })
      // Written aside and renamed, so that a crash never leaves half a photo under its key.
      const partial = join(root, ownerId, `${randomUUID()}.partial`)
      await writeFile(partial, jpeg, { flush: true })
      await rename(partial, pathOf(ownerId, key))
    },
    get: (ownerId, key) =>
      readFile(pathOf(ownerId, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null
        throw error
      }),
    remove: (ownerId, key) => rm(pathOf(ownerId, key), { force: true }),
    removeAll: (ownerId) => rm(join(root, ownerId), { force: true, recursive: true }),
  }
}
