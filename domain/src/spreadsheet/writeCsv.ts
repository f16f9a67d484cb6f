import { lightFormat } from 'date-fns/lightFormat'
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
  if (kindOfColumn(heading) === 'instant') return lightFormat(text, 'yyyy-MM-dd HH:mm:ss')
  return wordFor(heading, text, options.locale) ?? guardFormula(text.trim())
}

function linesOf(cells: string[][], { locale }: CsvOptions): string {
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
  // Most of a column's values come again and again.
  const columns = headings.map((heading) => ({
    heading,
    textOf: memoize((value: unknown) => cellText(heading, value, options)),
  }))
  const cellsOf = (row: CsvRow): string[] =>
    columns.map(({ heading, textOf }) => textOf(row[heading]))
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
