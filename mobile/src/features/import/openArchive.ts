import {
  isContinued,
  isMarkedPartial,
  journalPath,
  parseJournalJson,
  parseKeeper,
  type KeeperDetails,
  type WholeJournal,
} from '@broodbook/domain/archive'
import type { ZipContents, ZippedPhotos } from './zipContents'

export interface Archive {
  journal: WholeJournal
  keeper: KeeperDetails
  isPartial: boolean
  /** By their keys. */
  photos: ZippedPhotos
}

/** Reads and checks the records. Photos stay in the file until they are asked for. */
export async function openArchive({ readText, photos }: ZipContents): Promise<Archive> {
  const files: unknown[] = []
  do files.push(JSON.parse(await readText(journalPath(files.length + 1))))
  while (isContinued(files.at(-1)))
  return {
    journal: parseJournalJson(...files),
    keeper: parseKeeper(files[0]),
    isPartial: isMarkedPartial(files[0]),
    photos,
  }
}
