import {
  isContinued,
  isMarkedPartial,
  journalPath,
  parseJournalJson,
  type WholeJournal,
} from '@broodbook/domain/archive'
import type { ZipContents, ZippedPhotos } from './zipContents'

export interface Archive {
  journal: WholeJournal
  isPartial: boolean
  /** By their keys. */
  photos: ZippedPhotos
}

/** Reads and checks the records. Photos stay in the file until they are asked for. */
export async function openArchive({ readText, photos }: ZipContents): Promise<Archive> {
  const files: unknown[] = []
  do files.push(JSON.parse(await readText(journalPath(files.length + 1))))
  while (isContinued(files.at(-1)))
  return { journal: parseJournalJson(...files), isPartial: isMarkedPartial(files[0]), photos }
}
