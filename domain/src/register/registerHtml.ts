import { groupBy } from 'es-toolkit/array/groupBy'
import type { Preferences } from '../accounts'
import { dotted, type FormatOptions } from '../language'
import { actsIn } from './acts'
import { colonyName } from './colonyName'
import type { Entry, RegisterPart } from './entries'
import { BRAND, pageStyle } from './pageStyle'
import { registerPhrases } from './phrases'
import { paragraph, printedColumns, type PrintedColumn } from './printedColumns'

type RegisterPreferences = Pick<
  Preferences,
  'keeperName' | 'keeperAddress' | 'keeperNumber' | 'legalMarks'
>

interface PrintOptions extends FormatOptions, RegisterPreferences {
  /** A warning for the head of each table, which repeats on every page. */
  caveat?: string
}

/** The rest of an entry's first row, and a second row for its note. */
function allButTheColony(entry: Entry, columns: PrintedColumn[]): string {
  const cells = columns.map((column) => `<td>${column.html(entry)}</td>`)
  const note = `<td class="note" colspan="${columns.length}">${paragraph(entry.note)}</td>`
  return `${cells.join('')}</tr><tr>${note}`
}

/** Colonies that were treated alike share a row. */
function table({ name, entries }: RegisterPart, options: PrintOptions): string {
  const t = registerPhrases[options.locale]
  const columns = printedColumns(options)
  const heading = paragraph(name) + paragraph(options.caveat ?? null, 'missing')
  const titles = columns.map(({ title }) => `<th>${title}</th>`)
  const widths = columns.map(({ width }) => `<col style="width: ${width}%">`)
  const alike = groupBy(entries, (entry) => allButTheColony(entry, columns))
  const rows = Object.entries(alike).map(([rest, treated]) => {
    const colonies = treated.map((entry) => paragraph(colonyName(entry, options.locale), 'colony'))
    return `<tbody><tr><td rowspan="2">${colonies.join(' ')}</td>${rest}</tr></tbody>`
  })
  return `<table>
    <colgroup><col>${widths.join('')}</colgroup>
    <thead>
      <tr><th class="apiary" colspan="${columns.length + 1}">${heading}</th></tr>
      <tr><th>${t('column.colonies')}</th>${titles.join('')}</tr>
    </thead>
    ${rows.join('\n')}
  </table>`
}

export function registerHtml(year: number, parts: RegisterPart[], options: PrintOptions): string {
  const t = registerPhrases[options.locale]
  const title = `${t('title')} ${year}`
  const acts = parts.flatMap(actsIn)
  const incomplete = acts.filter(({ missing }) => missing.length > 0).length
  const counts = [
    t('treatments', { count: acts.length }),
    ...(incomplete > 0 ? [t('incomplete', { count: incomplete })] : []),
  ]

  return `<!doctype html>
<html lang="${options.locale}">
<head><meta charset="utf-8"><title>${title}</title><style>${pageStyle(`Broodbook · ${title}`)}</style></head>
<body>
  <header>
    <div><h1>${title}</h1>${paragraph(counts.join(' · '), 'quiet')}</div>
    ${BRAND}
  </header>
  <div class="keeper">
    <div>${paragraph(dotted(options.keeperName, options.keeperAddress))}</div>
    <div>${paragraph(options.keeperNumber)}</div>
  </div>
  <div class="blanks"><span>${t('blank.keeper')}</span><span>${t('blank.number')}</span></div>
  ${parts.map((part) => table(part, options)).join('\n')}
  <footer>
    ${paragraph(options.legalMarks ? t('law') : null, 'quiet')}
    <div class="blanks"><span>${t('blank.date')}</span><span>${t('blank.signature')}</span></div>
  </footer>
</body>
</html>`
}
