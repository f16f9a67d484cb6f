import { JOURNAL_FILE, journalJson, photoPath, type WholeJournal } from '@broodbook/domain/archive'
import {
  csvPieces,
  HEADINGS,
  journalSheets,
  SHEET_NAMES,
  sheetPhrases,
  type CsvOptions,
} from '@broodbook/domain/spreadsheet'
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import type { OutgoingFile, PhotoFolder } from '@/core/services'

export interface Packing extends CsvOptions {
  journal: WholeJournal
  /** The photos to include, all of which are in `photos`. */
  photoKeys: string[]
  photos: Pick<PhotoFolder, 'read'>
  /** The warning that this is only a part of the journal, if it is. */
  caveat?: string
  onProgress?(fraction: number): Promise<void>
}

type TextFile = [name: string, pieces: Iterable<string>]

const CAVEAT_FILE = 'README.txt'

function textFiles(packing: Packing): TextFile[] {
  const t = sheetPhrases[packing.locale]
  const { journal, caveat } = packing
  const rowsOf = journalSheets(journal)
  const warnings: TextFile[] = caveat ? [[CAVEAT_FILE, [`${caveat}\r\n`]]] : []
  return [
    ...warnings,
    [JOURNAL_FILE, journalJson(journal, new Date().toISOString(), Boolean(caveat))],
    ...SHEET_NAMES.map((name): TextFile => [
      `${t(`sheet.${name}`)}.csv`,
      csvPieces(HEADINGS[name], rowsOf(name), packing),
    ]),
  ]
}

/** Streams a zip into `file`, holding one photo or one piece of text at a time. */
export async function writeArchive(
  file: Pick<OutgoingFile, 'append'>,
  packing: Packing,
): Promise<void> {
  const { photoKeys, photos, onProgress } = packing
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    file.append(bytes)
  })
  const texts = textFiles(packing)
  const total = texts.length + photoKeys.length

  for (const [index, [name, pieces]] of texts.entries()) {
    const entry = new ZipDeflate(name, { level: 1 })
    zip.add(entry)
    for (const piece of pieces) {
      entry.push(strToU8(piece))
      await onProgress?.(index / total)
    }
    entry.push(new Uint8Array(), true)
  }
  for (const [index, key] of photoKeys.entries()) {
    const entry = new ZipPassThrough(photoPath(key))
    zip.add(entry)
    entry.push(await photos.read(key), true)
    await onProgress?.((texts.length + index + 1) / total)
  }
  zip.end()
}
