import { photoKeysIn } from '@broodbook/domain/archive'
import type { Entry, ImportPlan, Preview } from '@broodbook/domain/importing'
import { photoKeysOf } from '@broodbook/domain/records'
import { difference } from 'es-toolkit/array/difference'
import type { Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import type { ReportProgress } from './addRecords'
import { copyPhotos, shareProgress, type Added } from './copyPhotos'
import { runImport } from './runImport'
import type { ZippedPhotos } from './zipContents'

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

/** The photos come first. If the import then fails, they are swept up like any stray ones. */
export async function importWithPhotos(
  { journal, photos }: { journal: Journal; photos: Pick<PhotoFolder, 'write'> },
  { zipped = new Map(), ...preview }: Preview & { name: string; zipped?: ZippedPhotos },
  onProgress?: ReportProgress,
): Promise<Added> {
  const keys = newPhotosOf(preview.plan)
  const { ofPhotos, ofRecords } = shareProgress(keys.length, onProgress)
  const damaged = await copyPhotos(keys, zipped, photos, ofPhotos)
  const entries = preview.entries.map((entry) => withoutPhotos(entry, damaged))
  const added = await runImport(journal, { ...preview, entries }, ofRecords)
  return { added, damagedPhotos: damaged.length }
}
