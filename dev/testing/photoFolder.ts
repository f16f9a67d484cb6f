import { existsSync, mkdirSync } from 'node:fs'
import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { PhotoFolder } from '@/core/services'

/** A phone's photo folder, on this computer's disk. */
export function diskPhotoFolder(folder: string): PhotoFolder {
  mkdirSync(folder, { recursive: true })
  const pathOf = (key: string): string => join(folder, key)
  return {
    keep: (key, temporaryPath) => copyFile(temporaryPath, pathOf(key)),
    uriOf: async (key) => (existsSync(pathOf(key)) ? pathOf(key) : null),
    async attach(key, form) {
      form.append('file', new Blob([await readFile(pathOf(key))]), `${key}.jpg`)
    },
    read: async (key) => new Uint8Array(await readFile(pathOf(key))),
    write: (key, jpeg) => writeFile(pathOf(key), jpeg),
    keys: () => readdir(folder),
    remove: (key) => rm(pathOf(key)),
  }
}
