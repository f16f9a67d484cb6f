import { maxBy } from 'es-toolkit/array/maxBy'
import { trimEnd } from 'es-toolkit/string/trimEnd'
import Papa from 'papaparse'
import { headerScore } from './findTables'
import { likeliestEncoding, readText } from './readText'
import { MAX_SHEET_ROWS, refuseIfTooLarge, ROWS_ABOVE_HEADER, UnreadableSheet } from './table'

const SEPARATORS = [',', ';', '\t', '|'] as const

function parse(text: string, delimiter: string, preview: number): Papa.ParseResult<string[]> {
  // Papa Parse does not allow for spaces around a quoted value.
  const quotedInSpaces = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *`, 'gm')
  return Papa.parse(text.replace(quotedInSpaces, '$1$2'), { delimiter, newline: '\n', preview })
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

export function readCsv(bytes: Uint8Array, encoding = likeliestEncoding(bytes)): string[][] {
  refuseIfTooLarge(bytes.length)
  const text = readText(bytes, encoding).replace(/\r\n?/g, '\n')
  const limit = MAX_SHEET_ROWS + ROWS_ABOVE_HEADER
  const { data, errors } = parse(withoutEmptyEnd(text), separatorOf(text), limit + 1)
  if (data.length > limit) throw new UnreadableSheet('tooLarge')
  if (errors[0]) throw new UnreadableSheet('badQuotes', (errors[0].row ?? 0) + 1)
  return data
}
