import { groupBy } from 'es-toolkit/array/groupBy'
import type { Preferences } from '../accounts'
import { dotted } from '../language'
import { actsIn } from './acts'
import { colonyLists } from './colonyName'
import { documentHtml, type DocumentOptions } from './documents'
import type { Entry, RegisterPart } from './entries'
import { registerPhrases } from './phrases'
import { paragraph, printedColumns, type PrintedColumn } from './printedColumns'

type PrintOptions = DocumentOptions & Pick<Preferences, 'legalMarks'>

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
    const colonies = colonyLists(treated, options.locale).map((names) => paragraph(names))
    return `<tbody><tr><td rowspan="2">${colonies.join('')}</td>${rest}</tr></tbody>`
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

  const body = parts.map((part) => table(part, options)).join('\n')
  const footnote = options.legalMarks ? t('law') : null
  return documentHtml({ title, summary: dotted(...counts), body, footnote }, options)
}
