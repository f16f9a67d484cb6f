import type { Preferences } from '../accounts'
import { dotted, type FormatOptions } from '../language'
import type { Heading } from '../spreadsheet/phrases'
import { csvPieces, type CsvOptions, type CsvRow } from '../spreadsheet/writeCsv'
import { BRAND, pageStyle } from './pageStyle'
import { registerPhrases } from './phrases'
import { paragraph, type PrintedColumn } from './printedColumns'

export interface CaveatOptions extends CsvOptions {
  /** A warning that the journal is not whole. */
  caveat?: string
}

export type DocumentOptions = CaveatOptions &
  FormatOptions &
  Pick<Preferences, 'keeperName' | 'keeperAddress' | 'keeperNumber'>

/** A caveat stands in the first row, under the headings, so that it outlives the file's name. */
export function csvWithCaveat(headings: Heading[], rows: CsvRow[], options: CaveatOptions): string {
  const [first = 'note'] = headings
  const warning = options.caveat ? [{ [first]: options.caveat }] : []
  return [...csvPieces(headings, [...warning, ...rows], options)].join('')
}

interface Table {
  heading?: string
  columns: Pick<PrintedColumn, 'title' | 'width'>[]
  /** Each cell's HTML. A short row ends in empty cells. */
  rows: string[][]
}

/** A caveat stands in the table's head, which repeats on every page. */
export function tableHtml({ heading, columns, rows }: Table, { caveat }: CaveatOptions): string {
  const head = paragraph(heading ?? null) + paragraph(caveat ?? null, 'missing')
  const cellsOf = (row: string[]): string[] =>
    columns.map((_column, index) => `<td>${row[index] ?? ''}</td>`)
  return `<table>
    <colgroup>${columns.map(({ width }) => `<col style="width: ${width}%">`).join('')}</colgroup>
    <thead>
      <tr><th class="apiary" colspan="${columns.length}">${head}</th></tr>
      <tr>${columns.map(({ title }) => `<th>${title}</th>`).join('')}</tr>
    </thead>
    ${rows.map((row) => `<tbody><tr>${cellsOf(row).join('')}</tr></tbody>`).join('\n')}
  </table>`
}

interface Document {
  title: string
  summary: string
  /** HTML. */
  body: string
  footnote?: string | null
}

/** A page to hand to an authority, with the keeper's details and a line to sign on. */
export function documentHtml(document: Document, options: DocumentOptions): string {
  const t = registerPhrases[options.locale]
  const { title, summary, body, footnote = null } = document
  return `<!doctype html>
<html lang="${options.locale}">
<head><meta charset="utf-8"><title>${title}</title><style>${pageStyle(`Broodbook · ${title}`)}</style></head>
<body>
  <header>
    <div><h1>${title}</h1>${paragraph(summary, 'quiet')}</div>
    ${BRAND}
  </header>
  <div class="keeper">
    <div>${paragraph(dotted(options.keeperName, options.keeperAddress))}</div>
    <div>${paragraph(options.keeperNumber)}</div>
  </div>
  <div class="blanks"><span>${t('blank.keeper')}</span><span>${t('blank.number')}</span></div>
  ${body}
  <footer>
    ${paragraph(footnote, 'quiet')}
    <div class="blanks"><span>${t('blank.date')}</span><span>${t('blank.signature')}</span></div>
  </footer>
</body>
</html>`
}
