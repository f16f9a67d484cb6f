import {
  countRecords,
  photoKeysIn,
  planRestore,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { union } from 'es-toolkit/array/union'
import { photoUploads, putRows, readWholeJournal, type Db, type Journal } from '@/core/journal'
import type { PhotoFolder } from '@/core/services'
import { addRecords, type ReportProgress } from './addRecords'
import type { Archive } from './openArchive'

export interface Restoring {
  archive: Archive
  photos: Pick<PhotoFolder, 'keys' | 'write'>
  newId(): string
}

export interface RestorePlan {
  records: WholeJournal
  /** The archive's photos that the journal will refer to, and that this phone lacks. */
  photoKeys: string[]
}

export async function previewRestore(
  db: Db,
  { archive, photos, newId }: Restoring,
): Promise<RestorePlan> {
  const present = await readWholeJournal(db)
  const records = planRestore(archive.journal, present, newId)
  const onPhone = new Set(await photos.keys())
  const wanted = union(photoKeysIn(records), photoKeysIn(present))
  return { records, photoKeys: wanted.filter((key) => archive.hasPhoto(key) && !onPhone.has(key)) }
}

/** Adds all the missing records or none, and returns how many. */
export function restoreArchive(
  journal: Journal,
  restoring: Restoring,
  onProgress?: ReportProgress,
): Promise<number> {
  const { archive, photos } = restoring
  return journal.write(async (writer) => {
    const { records, photoKeys } = await previewRestore(writer.db, restoring)
    const photosShare = photoKeys.length > 0 ? 0.5 : 0
    for (const [index, key] of photoKeys.entries()) {
      await photos.write(key, await archive.readPhoto(key))
      await onProgress?.((photosShare * (index + 1)) / photoKeys.length)
    }
    // Also those of present records, which may have come from an archive without photos.
    await putRows(
      writer.db,
      photoUploads,
      photoKeys.map((key) => ({ key })),
    )
    await addRecords(writer, records, async (done) =>
      onProgress?.(photosShare + done * (1 - photosShare)),
    )
    return countRecords(records)
  })
}
