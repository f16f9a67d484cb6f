import {
  isMarkedPartial,
  JOURNAL_FILE,
  MAX_JOURNAL_MB,
  parseJournalJson,
  photoPath,
  UnreadableArchive,
  type WholeJournal,
} from '@broodbook/domain/archive'
import { MAX_UPLOAD_BYTES } from '@broodbook/domain/media'
import { sumBy } from 'es-toolkit/math/sumBy'
import { strFromU8 } from 'fflate'
import type { PickedFile } from '@/core/services'
import { readZip } from './readZip'

export interface Archive {
  journal: WholeJournal
  isPartial: boolean
  hasPhoto(key: string): boolean
  readPhoto(key: string): Promise<Uint8Array>
}

function asDamage(error: unknown): never {
  throw error instanceof UnreadableArchive
    ? error
    : new UnreadableArchive('damaged', { cause: error })
}

async function open(file: PickedFile): Promise<Archive> {
  const entries = await readZip(file)
  // An archive that was unpacked and zipped again has its files inside a folder.
  const journalPath = [...entries.keys()].find((path) => `/${path}`.endsWith(`/${JOURNAL_FILE}`))
  const folder = journalPath?.slice(0, -JOURNAL_FILE.length) ?? ''

  async function read(path: string, maxBytes: number): Promise<Uint8Array> {
    const entry = entries.get(folder + path)
    if (!entry) throw new UnreadableArchive('foreign')
    if (entry.size > maxBytes) throw new UnreadableArchive('tooLarge')
    return entry.unpack()
  }

  // Photos hardly shrink in a zip, so a small file cannot honestly hold enough to fill the phone.
  const photoBytes = sumBy([...entries], ([path, { size }]) => (path.endsWith('.jpg') ? size : 0))
  if (photoBytes > 2 * file.size + MAX_UPLOAD_BYTES) throw new UnreadableArchive('tooLarge')

  const json: unknown = JSON.parse(strFromU8(await read(JOURNAL_FILE, MAX_JOURNAL_MB * 1e6)))
  return {
    journal: parseJournalJson(json),
    isPartial: isMarkedPartial(json),
    hasPhoto: (key) => entries.has(folder + photoPath(key)),
    readPhoto: (key) => read(photoPath(key), MAX_UPLOAD_BYTES).catch(asDamage),
  }
}

/** Reads and checks the records. Photos stay in the file until they are asked for. */
export function openArchive(file: PickedFile): Promise<Archive> {
  return open(file).catch(asDamage)
}
