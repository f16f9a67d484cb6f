import { randomUUID } from 'node:crypto'
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { field } from '@broodbook/domain/records'
import { ApiError } from '../http/ApiError'
import type { PhotoStore } from './photoStore'

const PARTIAL = '.partial'
const USUAL_PHOTO_BYTES = 1024 * 1024

function failed({ message }: Error): never {
  const failure = new ApiError(503, 'storage_failed', 'Photos cannot be stored or read just now.')
  throw failure.because(new Error(`Check MEDIA_DIR: ${message}`))
}

/** Written aside and renamed, so that a crash never leaves half a photo under its key. */
async function writeWhole(folder: string, name: string, bytes: Buffer): Promise<void> {
  await mkdir(folder, { recursive: true })
  const partial = join(folder, randomUUID() + PARTIAL)
  try {
    await writeFile(partial, bytes, { flush: true })
    await rename(partial, join(folder, name))
  } finally {
    await rm(partial, { force: true })
  }
}

function removeFolder(folder: string): Promise<void> {
  // An upload under way can add a file between the listing and the removal.
  return rm(folder, { force: true, recursive: true, maxRetries: 3 })
}

export function folderStore(root: string): PhotoStore {
  const pathOf = (ownerId: string, key: string): string => join(root, ownerId, `${key}.jpg`)

  return {
    put: (ownerId, key, jpeg) => writeWhole(join(root, ownerId), `${key}.jpg`, jpeg).catch(failed),
    get: (ownerId, key) =>
      readFile(pathOf(ownerId, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : failed(error),
      ),
    remove: (ownerId, key) => rm(pathOf(ownerId, key), { force: true }).catch(failed),
    removeAll: (ownerId) => removeFolder(join(root, ownerId)).catch(failed),
  }
}

/** Clears what a crash left half written, and fails unless the folder can take a photo. */
export async function prepareFolder(root: string): Promise<void> {
  await mkdir(root, { recursive: true })
  for (const entry of await readdir(root, { withFileTypes: true })) {
    const isAnAccounts = entry.isDirectory() && field.id.safeParse(entry.name).success
    if (isAnAccounts) await removePartials(join(root, entry.name))
  }

  const trial = join(root, `trial-${randomUUID()}`)
  try {
    await writeWhole(trial, 'photo', Buffer.alloc(USUAL_PHOTO_BYTES))
  } finally {
    await removeFolder(trial)
  }
}

async function removePartials(folder: string): Promise<void> {
  const partials = (await readdir(folder)).filter((name) => name.endsWith(PARTIAL))
  for (const name of partials) await rm(join(folder, name), { force: true })
}
