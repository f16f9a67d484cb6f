import { photoKeysIn } from '@broodbook/domain/archive'
import type { Entry, ImportPlan, Preview } from '@broodbook/domain/importing'
import { photoKeysOf } from '@broodbook/domain/records'
import { difference } from 'es-toolkit/array/difference'
import type { Journal } from '@/core/journal'
import type { PhotoFolder, ShrinkPhoto } from '@/core/services'
import type { ReportProgress } from './addRecords'
import { copyPhotos, shareProgress, type Added } from './copyPhotos'
import { runImport } from './runImport'
import type { ZippedPhotos } from './zipContents'

interface Importing extends Preview {
  name: string
  zipped?: ZippedPhotos
  shrinkPhoto: ShrinkPhoto
}

export function newPhotosOf({ records, fills }: ImportPlan): string[] {
  const filled = fills.flatMap(({ fields, before }) =>
    difference(photoKeysOf(fields), photoKeysOf(before)),
  )
  return [...photoKeysIn(records), ...filled]
}

function withoutPhotos(entry: Entry, keys: string[]): Entry {
  if (!('photoKeys' in entry.fields)) return entry
  const photoKeys = difference(entry.fields.photoKeys ?? [], keys)
  return { ...entry, fields: { ...entry.fields, photoKeys } } as Entry
}

/** Other apps keep a camera's full size, and the position that would show thieves the hives. */
function shrunkOnUnpacking(zipped: ZippedPhotos, shrinkPhoto: ShrinkPhoto): ZippedPhotos {
  return new Map(
    [...zipped].map(([key, file]) => [
      key,
      { ...file, unpack: async () => shrinkPhoto(await file.unpack(), key) },
    ]),
  )
}

/** The photos come first. If the import then fails, they are swept up like any stray ones. */
export async function importWithPhotos(
  { journal, photos }: { journal: Journal; photos: Pick<PhotoFolder, 'write'> },
  { zipped = new Map(), shrinkPhoto, ...preview }: Importing,
  onProgress?: ReportProgress,
): Promise<Added> {
  const keys = newPhotosOf(preview.plan)
  const { ofPhotos, ofRecords } = shareProgress(keys.length, onProgress)
  const damaged = await copyPhotos(keys, shrunkOnUnpacking(zipped, shrinkPhoto), photos, ofPhotos)
  const entries = preview.entries.map((entry) => withoutPhotos(entry, damaged))
  const added = await runImport(journal, { ...preview, entries }, ofRecords)
  return { added, damagedPhotos: damaged.length }
}
