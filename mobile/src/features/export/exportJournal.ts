import {
  countRecords,
  filledDetails,
  journalOf,
  photoKeysIn,
  placesIn,
  type KeeperDetails,
} from '@broodbook/domain/archive'
import { sortByName } from '@broodbook/domain/hives'
import { devices, readWholeJournal, type Journal } from '@/core/journal'
import type { OutgoingFile, PhotoFolder } from '@/core/services'
import { missingPhotos, type MissingPhotos } from './missingPhotos'
import { readingRows } from './readingRows'
import { writeArchive, type Packing } from './writeArchive'

export interface ExportOptions
  extends KeeperDetails, Pick<Packing, 'locale' | 'unitWeight' | 'caveat' | 'onProgress'> {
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
  const photoKeys = withPhotos ? photoKeysIn(journal).filter((key) => onPhone.has(key)) : []

  const places = placesIn({ ...journalOf(() => []), apiary: journal.apiary, hive: journal.hive })
  const linked = await account.journal.read((db) => db.select().from(devices))
  const readings: Packing['readings'] = sortByName(linked).map(
    (device) => () => account.journal.read((db) => readingRows(db, device, places)),
  )

  const keeper = filledDetails(options)
  await writeArchive(file, { ...options, journal, keeper, readings, photoKeys, photos })
  return {
    records: countRecords(journal),
    photos: photoKeys.length,
    missing: withPhotos ? missingPhotos(journal, onPhone) : [],
  }
}
