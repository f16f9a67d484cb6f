import {
  MAX_SHEET_ROWS,
  MAX_UNPACKED_MB,
  ROWS_ABOVE_HEADER,
  UnreadableSheet,
  type Grid,
} from '@broodbook/domain/spreadsheet'
import { dropRightWhile } from 'es-toolkit/array/dropRightWhile'
import { sumBy } from 'es-toolkit/math/sumBy'
import { strFromU8, strToU8, zipSync } from 'fflate'
import readXlsx from 'read-excel-file/universal'
import type { ZippedFile } from './readZip'

type Zip = Map<string, ZippedFile>

const DIGITS_A_SPREADSHEET_KEEPS = 15
/** A cell with only a time counts from day zero, which is in 1899 or 1904. */
const LAST_DAY_ZERO = '1904-01-01'
const MAX_CELLS = 20_000_000
const FILLED_CELL = /c r="([A-Z]+)(\d+)"[^>/]*>/g

export function isWorkbook(zip: Zip): boolean {
  return zip.has('xl/workbook.xml')
}

/** A workbook's dates have no zone. The library gives the time on the clock as UTC. */
function dateText(date: Date): string {
  const [day = '', time] = new Date(Math.round(date.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/)
  if (day <= LAST_DAY_ZERO) return String(time)
  return time === '00:00:00' ? day : `${day} ${time}`
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return dateText(cell)
  return String(
    typeof cell === 'number' ? Number(cell.toPrecision(DIGITS_A_SPREADSHEET_KEEPS)) : (cell ?? ''),
  )
}

/** A is 1, Z is 26 and AA is 27. */
function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0)
}

/** The library fills a sheet up to its last cell, so one far-off cell could use up the memory. */
function refuseIfFarFlung(xml: string): void {
  let [columns, rows] = [0, 0]
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    columns = Math.max(columns, columnNumber(letters))
    rows = Math.max(rows, Number(row))
  }
  if (rows > MAX_SHEET_ROWS + ROWS_ABOVE_HEADER || rows * columns > MAX_CELLS) {
    throw new UnreadableSheet('workbookTooLarge')
  }
}

/** The library inflates a large part in a Web Worker, which a phone lacks, so it gets none. */
async function withoutCompression(zip: Zip): Promise<Uint8Array> {
  const parts = [...zip].filter(([path]) => /\.(xml|rels)$/.test(path))
  if (sumBy(parts, ([, { size }]) => size) > MAX_UNPACKED_MB * 1e6) {
    throw new UnreadableSheet('workbookTooLarge')
  }
  const files: Record<string, Uint8Array> = {}
  for (const [path, part] of parts) {
    const xml = strFromU8(await part.unpack(), true)
    refuseIfFarFlung(xml)
    // The library drops a formula's error, such as #DIV/0!, unless it is marked as text.
    files[path] = strToU8(xml.replace(/(c r="[^>]*) t="e"/g, '$1 t="str"'), true)
  }
  return zipSync(files, { level: 0 })
}

export async function readWorkbook(zip: Zip): Promise<Grid[]> {
  try {
    const sheets = await readXlsx(await withoutCompression(zip))
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      cells: data.map((row) => dropRightWhile(row, (cell) => cell === null).map(cellText)),
      fromWorkbook: true,
    }))
  } catch (cause) {
    throw cause instanceof UnreadableSheet
      ? cause
      : new UnreadableSheet('damagedWorkbook', 1, { cause })
  }
}
