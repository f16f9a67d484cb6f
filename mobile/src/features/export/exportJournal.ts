import { countRecords, photoKeysIn } from '@broodbook/domain/archive'
import { readWholeJournal, type Journal } from '@/core/journal'
import type { OutgoingFile, PhotoFolder } from '@/core/services'
import { missingPhotos, type MissingPhotos } from './missingPhotos'
import { writeArchive, type Packing } from './writeArchive'

export interface ExportOptions extends Pick<
  Packing,
  'locale' | 'unitWeight' | 'caveat' | 'onProgress'
> {
  withPhotos: boolean
}

export interface Exported {
  records: number
  photos: number
  missing: MissingPhotos[]
}

export async function exportJournal(
  account: { journal: Journal; photos: Pick<PhotoFolder, 'keys' | 'read'> },
  file: Pick<OutgoingFile, 'append'>,
  { withPhotos, ...options }: ExportOptions,
): Promise<Exported> {
  const { photos } = account
  await options.onProgress?.(0)
  const journal = await account.journal.read(readWholeJournal)
  const onPhone = new Set(withPhotos ? await photos.keys() : [])
  const photoKeys = photoKeysIn(journal).filter((key) => onPhone.has(key))

  await writeArchive(file, { ...options, journal, photoKeys, photos })
  return {
    records: countRecords(journal),
    photos: photoKeys.length,
    missing: withPhotos ? missingPhotos(journal, onPhone) : [],
  }
}
