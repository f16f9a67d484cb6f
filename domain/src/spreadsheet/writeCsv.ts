import { formatISO9075 } from 'date-fns/formatISO9075'
import { chunk } from 'es-toolkit/array/chunk'
import { memoize } from 'es-toolkit/function/memoize'
import Papa from 'papaparse'
import { formatNumber, type FormatOptions, type Language } from '../language'
import { fromKg } from '../units'
import { isWeight, kindOfColumn } from './columns'
import { guardFormula } from './formulas'
import { sheetPhrases, type Heading } from './phrases'
import { wordFor } from './words'

/** Without it, Excel reads UTF-8 as Windows' own encoding. */
const BYTE_ORDER_MARK = '\ufeff'
const ROWS_PER_PIECE = 500
const DIGITS_A_SPREADSHEET_KEEPS = 15

/** Papa Parse passes over null much faster than over an empty text. */
type Cell = string | null

export type CsvRow = Partial<Record<Heading, unknown>>

export type CsvOptions = Pick<FormatOptions, 'locale' | 'unitWeight'>

const hasDecimalComma = memoize((locale: Language) => formatNumber(0.5, locale).includes(','))

function numberText(value: number, locale: Language): string {
  const digits = String(Number(value.toPrecision(DIGITS_A_SPREADSHEET_KEEPS)))
  // 1.234 could be taken for a thousand and more, and 1.2340 cannot.
  const clear = digits.replace(/\.\d{3}$/, '$&0')
  return hasDecimalComma(locale) ? clear.replace('.', ',') : clear
}

export function cellText(heading: Heading, value: unknown, options: CsvOptions): string {
  if (value === null || value === undefined) return ''
  if (Array.isArray(value)) return value.map((one) => cellText(heading, one, options)).join(', ')
  if (typeof value === 'number') {
    return numberText(isWeight(heading) ? fromKg(value, options.unitWeight) : value, options.locale)
  }
  const text = String(value)
  if (kindOfColumn(heading) === 'instant') return formatISO9075(text)
  return wordFor(heading, text, options.locale) ?? guardFormula(text.trim())
}

/** Most of a column's values come again and again, and are spelled once. */
function columnWriter(heading: Heading, options: CsvOptions): (row: CsvRow) => Cell {
  const textOf = memoize((value: unknown) => cellText(heading, value, options))
  return (row) => {
    const value = row[heading] ?? ''
    return value === '' || (Array.isArray(value) && value.length === 0) ? null : textOf(value)
  }
}

function linesOf(cells: Cell[][], { locale }: CsvOptions): string {
  const delimiter = hasDecimalComma(locale) ? ';' : ','
  // A spreadsheet set to another separator would split "a;=2+2" and run its second half.
  const quotes = (cell: string): boolean => /[;\t]|,\D/.test(cell)
  return `${Papa.unparse(cells, { delimiter, quotes })}\r\n`
}

export function csvHeader(headings: readonly Heading[], options: CsvOptions): string {
  const t = sheetPhrases[options.locale]
  const titles = headings.map(
    (heading) => t(`column.${heading}`) + (isWeight(heading) ? ` (${options.unitWeight})` : ''),
  )
  return BYTE_ORDER_MARK + linesOf([titles], options)
}

export function* csvRows(
  headings: readonly Heading[],
  rows: CsvRow[],
  options: CsvOptions,
): Generator<string> {
  const columns = headings.map((heading) => columnWriter(heading, options))
  const cellsOf = (row: CsvRow): Cell[] => columns.map((cellOf) => cellOf(row))
  for (const some of chunk(rows, ROWS_PER_PIECE)) yield linesOf(some.map(cellsOf), options)
}

/** A CSV file in pieces, as a spreadsheet in the keeper's language expects it. */
export function* csvPieces(
  headings: readonly Heading[],
  rows: CsvRow[],
  options: CsvOptions,
): Generator<string> {
  yield csvHeader(headings, options)
  yield* csvRows(headings, rows, options)
}
