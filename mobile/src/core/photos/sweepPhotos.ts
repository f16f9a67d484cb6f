import { and, eq, like, ne, or } from 'drizzle-orm'
import { difference } from 'es-toolkit/array/difference'
import { z } from 'zod'
import {
  localValues,
  newerRecords,
  outbox,
  photoUploads,
  readLocal,
  writeLocal,
  type Db,
  type Journal,
} from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { readPhotoKeys } from './references'

const STRAYS = 'stray photos'

/** Whether unsent work, a draft or a newer app's record still needs a photo that no row has. */
async function isStillNeeded(db: Db, key: string): Promise<boolean> {
  const anywhere = `%${key}%`
  const mentions = await Promise.all([
    db.$count(photoUploads, eq(photoUploads.key, key)),
    db.$count(outbox, or(like(outbox.fields, anywhere), like(outbox.before, anywhere))),
    db.$count(newerRecords, like(newerRecords.fields, anywhere)),
    db.$count(localValues, and(ne(localValues.key, STRAYS), like(localValues.value, anywhere))),
  ])
  return mentions.some((count) => count > 0)
}

/**
 * Removes the files that nothing refers to. Call it once in a run of the app: a file goes only if
 * the run before found it stray too, since a photo in an open form has no record yet.
 */
export async function sweepPhotos(journal: Journal, folder: PhotoFolder): Promise<void> {
  const strayBefore = new Set(
    await journal.read((db) => readLocal(db, STRAYS, z.array(z.string()))),
  )
  const strays: string[] = []
  for (const key of difference(await folder.keys(), await journal.read(readPhotoKeys))) {
    if (await journal.read((db) => isStillNeeded(db, key))) continue
    if (strayBefore.has(key)) await folder.remove(key)
    else strays.push(key)
  }
  await journal.write(({ db }) => writeLocal(db, STRAYS, strays))
}

/** Removes files that never belong to a record, unless a draft still needs them. */
export async function releasePhotos(
  journal: Journal,
  folder: PhotoFolder,
  keys: string[],
): Promise<void> {
  for (const key of keys) {
    const isNeeded = await journal.read((db) => isStillNeeded(db, key))
    if (!isNeeded && (await folder.uriOf(key))) await folder.remove(key)
  }
}
