import { maxBy } from 'es-toolkit/array/maxBy'
import { trimEnd } from 'es-toolkit/string/trimEnd'
import Papa from 'papaparse'
import { inAnyLanguage } from './anyLanguage'
import { dateReadings } from './dates'
import { fold } from './fold'
import { isColumnName } from './headers'
import { unitNamed } from './units'

export const MAX_SHEET_MB = 25
export const MAX_SHEET_ROWS = 200_000

const SEPARATORS = [',', ';', '\t', '|'] as const
const ROWS_ABOVE_HEADER = 30
const MAX_COLUMNS = 200
const BLANK_OR_RULED = /^[-=_`]*$/
const TOTALS = inAnyLanguage(({ total }) => total).map(fold)

export class UnreadableSheet extends Error {
  constructor(
    readonly reason: 'tooLarge' | 'notUtf8' | 'noRows' | 'noHeader' | 'badQuotes',
    readonly line = 1,
  ) {
    super(`Unreadable spreadsheet: ${reason}`)
  }
}

export interface TableRow {
  /** Counted as a spreadsheet numbers its rows, where a cell with line breaks is still one. */
  line: number
  cells: string[]
}

export interface Table {
  headers: string[]
  /** How many cells the header row has. Only the first 200 are offered as columns. */
  width: number
  rows: TableRow[]
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_SHEET_MB * 1e6) throw new UnreadableSheet('tooLarge')
}

function decode(bytes: Uint8Array): string {
  // UTF-16 of plain letters is also valid UTF-8, with a NUL after each.
  if (bytes.subarray(0, 4).includes(0)) throw new UnreadableSheet('notUtf8')
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new UnreadableSheet('notUtf8')
  }
}

function parse(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // Papa Parse does not allow for spaces around a quoted value.
  const quotedInSpaces = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *`, 'gm')
  return Papa.parse(text.replace(quotedInSpaces, '$1$2'), { delimiter, newline: '\n', preview })
}

/** The header has the most column names. Where none is known, it is the first of the fullest rows. */
function headerScore(cells: string[]): number {
  const filled = cells.slice(0, MAX_COLUMNS).filter((cell) => cell.trim())
  const names = filled.filter(isColumnName).length
  return (names > 1 ? names * MAX_COLUMNS : names) + filled.length
}

/** Papa Parse's own guess goes by even row lengths, which a title or decimal commas mislead. */
function separatorOf(text: string): string {
  const start = text.slice(0, 100_000)
  return maxBy(SEPARATORS, (separator) =>
    Math.max(...parse(start, separator, ROWS_ABOVE_HEADER).data.map(headerScore)),
  )
}

/** A spreadsheet whose columns were formatted whole saves a million rows of bare separators. */
function withoutEmptyEnd(text: string): string {
  const end = text.indexOf('\n', trimEnd(text, [...SEPARATORS, '\n']).length)
  return end < 0 ? text : text.slice(0, end)
}

function filledRows(text: string): TableRow[] {
  const limit = MAX_SHEET_ROWS + ROWS_ABOVE_HEADER
  const { data, errors } = parse(withoutEmptyEnd(text), separatorOf(text), limit + 1)
  if (data.length > limit) throw new UnreadableSheet('tooLarge')
  if (errors[0]) throw new UnreadableSheet('badQuotes', (errors[0].row ?? 0) + 1)
  return data
    .map((cells, index) => ({ line: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => !BLANK_OR_RULED.test(cell)))
}

function holdsDate({ cells }: TableRow): boolean {
  return cells.some((cell) => Object.keys(dateReadings(cell)).length > 0)
}

function isTotal(row: TableRow): boolean {
  const [label = '', ...sums] = row.cells.filter(Boolean)
  const onlyNumbers = sums.length > 0 && sums.every((sum) => /^[\d.,\s]+(kg|lbs?)?$/.test(sum))
  return onlyNumbers && TOTALS.includes(fold(label)) && !holdsDate(row)
}

function isUnitsRow({ cells }: TableRow): boolean {
  const words = cells.map(fold).filter(Boolean)
  return words.length > 0 && words.every(unitNamed)
}

/** Finds the table in a CSV file, without its title, totals and repeated headers. */
export function readTable(bytes: Uint8Array): Table {
  refuseIfTooLarge(bytes.length)
  const all = filledRows(decode(bytes).replace(/\r\n?/g, '\n'))
  const header = maxBy(all.slice(0, ROWS_ABOVE_HEADER), ({ cells }) => headerScore(cells))
  if (!header) throw new UnreadableSheet('noRows')
  if (holdsDate(header)) throw new UnreadableSheet('noHeader', header.line)

  const below = all.slice(all.indexOf(header) + 1)
  const units = below[0] && isUnitsRow(below[0]) ? below.shift()?.cells.map(fold) : undefined
  const isHeader = ({ cells }: TableRow): boolean => header.cells.every((h, at) => h === cells[at])
  const rows = below.filter((row) => !isHeader(row) && !isTotal(row))
  if (rows.length === 0) throw new UnreadableSheet('noRows')

  const headers = header.cells
    .slice(0, MAX_COLUMNS)
    .map((name, place) =>
      units?.[place] ? `${name.replace(/\s?[([].*/, '')} (${units[place]})` : name,
    )
  return { headers, width: header.cells.length, rows }
}
