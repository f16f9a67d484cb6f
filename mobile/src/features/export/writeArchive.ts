import {
  journalJson,
  photoPath,
  type KeeperDetails,
  type WholeJournal,
} from '@broodbook/domain/archive'
import {
  csvHeader,
  csvPieces,
  csvRows,
  HEADINGS,
  journalSheets,
  SHEET_NAMES,
  sheetPhrases,
  type CsvOptions,
  type CsvRow,
  type SheetName,
} from '@broodbook/domain/spreadsheet'
import { strToU8 } from 'fflate'
import type { OutgoingFile, PhotoFolder } from '@/core/services'
import { zipInto } from './zipInto'

export interface Packing extends CsvOptions {
  journal: WholeJournal
  keeper: KeeperDetails
  /** For each device, what reads its readings. */
  readings: (() => Promise<CsvRow[]>)[]
  /** The photos to include, all of which are in `photos`. */
  photoKeys: string[]
  photos: Pick<PhotoFolder, 'read'>
  /** The warning that this is only a part of the journal, if it is. */
  caveat?: string
  onProgress?(fraction: number): Promise<void>
}

const CAVEAT_FILE = 'README.txt'
/** Each report waits for the screen to be drawn. */
const BETWEEN_REPORTS_MS = 100

/** Streams a zip into `file`, holding one photo or one piece of text at a time. */
export async function writeArchive(
  file: Pick<OutgoingFile, 'append'>,
  packing: Packing,
): Promise<void> {
  const { journal, keeper, readings, photoKeys, photos, caveat, locale, onProgress } = packing
  const zip = zipInto(file)
  const pathOf = (sheet: SheetName): string => `${sheetPhrases[locale](`sheet.${sheet}`)}.csv`
  const steps = 1 + SHEET_NAMES.length + readings.length + photoKeys.length
  let done = 0
  let reportedAt = Date.now()

  async function write(path: string, content: string | Uint8Array): Promise<void> {
    zip.append(path, typeof content === 'string' ? strToU8(content) : content)
    if (Date.now() - reportedAt < BETWEEN_REPORTS_MS) return
    await onProgress?.(done / steps)
    reportedAt = Date.now()
  }

  async function step(path: string, pieces: Iterable<string | Uint8Array>): Promise<void> {
    for (const piece of pieces) await write(path, piece)
    done += 1
  }

  if (caveat) await write(CAVEAT_FILE, `${caveat}\r\n`)
  const about = { exportedAt: new Date().toISOString(), isPartial: Boolean(caveat), keeper }
  for (const [path, piece] of journalJson(journal, about)) await write(path, piece)
  done += 1

  const rowsOf = journalSheets(journal)
  for (const sheet of SHEET_NAMES) {
    await step(pathOf(sheet), csvPieces(HEADINGS[sheet], rowsOf(sheet), packing))
  }
  if (Object.keys(keeper).length > 0) {
    await write(pathOf('keeper'), [...csvPieces(HEADINGS.keeper, [keeper], packing)].join(''))
  }
  if (readings.length > 0) await write(pathOf('readings'), csvHeader(HEADINGS.readings, packing))
  for (const read of readings) {
    await step(pathOf('readings'), csvRows(HEADINGS.readings, await read(), packing))
  }
  for (const key of photoKeys) await step(photoPath(key), [await photos.read(key)])
  zip.end()
}
