import {
  countRecords,
  photoKeysIn,
  planRestore,
  type NamesakeWay,
  type Restore,
} from '@broodbook/domain/archive'
import { difference } from 'es-toolkit/array/difference'
import { union } from 'es-toolkit/array/union'
import { photoUploads, putRows, readWholeJournal, type Db, type Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { addRecords, type ReportProgress } from './addRecords'
import { copyPhotos, shareProgress, type Added } from './copyPhotos'
import type { Archive } from './openArchive'

export interface Restoring {
  archive: Archive
  photos: Pick<PhotoFolder, 'keys' | 'write'>
  newId(): string
  way?: NamesakeWay
}

export interface RestorePlan extends Restore {
  /** The archive's photos that the journal will refer to, and that this phone lacks. */
  photoKeys: string[]
}

export async function previewRestore(
  db: Db,
  { archive, photos, newId, way }: Restoring,
): Promise<RestorePlan> {
  const present = await readWholeJournal(db)
  const plan = planRestore(archive.journal, present, newId, way)
  const onPhone = new Set(await photos.keys())
  const wanted = union(photoKeysIn(plan.records), photoKeysIn(present))
  return {
    ...plan,
    photoKeys: wanted.filter((key) => archive.photos.has(key) && !onPhone.has(key)),
  }
}

/** Adds all the missing records or none. They keep a damaged photo's key, for a better copy. */
export function restoreArchive(
  journal: Journal,
  restoring: Restoring,
  onProgress?: ReportProgress,
): Promise<Added> {
  const { archive, photos } = restoring
  return journal.write(async (writer) => {
    const { records, photoKeys } = await previewRestore(writer.db, restoring)
    const { ofPhotos, ofRecords } = shareProgress(photoKeys.length, onProgress)
    const damaged = await copyPhotos(photoKeys, archive.photos, photos, ofPhotos)
    // Also those of present records, which may have come from an archive without photos.
    await putRows(
      writer.db,
      photoUploads,
      difference(photoKeys, damaged).map((key) => ({ key })),
    )
    await addRecords(writer, records, ofRecords)
    return { added: countRecords(records), damagedPhotos: damaged.length }
  })
}
