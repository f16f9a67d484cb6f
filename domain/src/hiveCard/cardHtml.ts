import { sortBy } from 'es-toolkit/array/sortBy'
import { escape } from 'es-toolkit/string/escape'
import { findingCells, FINDINGS, warningsOf, type FindingCell, type Visit } from '../inspections'
import { dotted, formatsFor, terms, type FormatOptions } from '../language'
import type { Queen } from '../records'
import { BRAND, pageStyle, REGISTER_PAPER } from '../register/pageStyle'
import { paragraph } from '../register/printedColumns'
import { linesOf, type SeasonCard } from './lines'
import { cardPhrases } from './phrases'

/** A4, in points. It is upright, since the print dialogs of both systems start that way. */
export const CARD_PAPER = { ...REGISTER_PAPER, width: 595, height: 842 }

/** For visits that are written in by hand. */
const BLANK_ROWS = 3

const STYLE = `
table { margin-top: 14pt; font-size: 9pt; }
tbody tr { height: 20pt; }
th { vertical-align: bottom; }
th:first-child { width: 54pt; }
th.weightKg { width: 46pt; }
th span { writing-mode: vertical-rl; transform: rotate(180deg); }
.figure { width: 26pt; padding-inline: 0; text-align: center; white-space: nowrap; }
.remarks p { white-space: pre-wrap; }`

function cellHtml(cell?: FindingCell): string {
  const mark = cell?.seen ? '✓' : '✗'
  const text = cell?.seen === undefined ? (cell?.text ?? '') : mark
  const change = cell?.change ? ` <small class="quiet">${cell.change}</small>` : ''
  return `<td class="figure">${text}${change}</td>`
}

function visitHtml(visit: Visit, options: FormatOptions): string {
  const cells = findingCells(visit, options)
  const figures = FINDINGS.map((name) => cellHtml(cells.find((cell) => cell.name === name)))
  const warnings = warningsOf(visit.inspection, terms[options.locale]).join(', ')
  return `${figures.join('')}<td class="remarks">${paragraph(warnings, 'missing')}${paragraph(visit.inspection.note)}</td>`
}

function rowsOf(card: SeasonCard, options: FormatOptions): string[] {
  const { dayAndMonth } = formatsFor(options)
  const across = (text: string): string =>
    `<td class="remarks quiet" colspan="${FINDINGS.length + 1}">${paragraph(text)}</td>`
  const dated = [
    ...card.visits.map((visit) => ({ at: visit.inspection.at, html: visitHtml(visit, options) })),
    ...linesOf(card, options).map(({ at, text }) => ({ at, html: across(text) })),
  ]
  return [
    ...sortBy(dated, ['at']).map(({ at, html }) => `<td>${dayAndMonth(at)}</td>${html}`),
    ...Array<string>(BLANK_ROWS).fill(`<td></td>${across('')}`),
  ]
}

function queenLine(queen: Queen, options: FormatOptions): string {
  const term = terms[options.locale]
  const { date } = formatsFor(options)
  return dotted(
    `${term('record.queen')} ${queen.year}`,
    queen.markColor !== 'none' && term(`color.${queen.markColor}`),
    queen.markNumber,
    `${date(queen.startedOn)} – ${queen.endedOn ? date(queen.endedOn) : ''}`,
  )
}

/** A season's hive card as a page to print. `caveat` is a warning for its head. */
export function cardHtml(card: SeasonCard, options: FormatOptions & { caveat?: string }): string {
  const t = cardPhrases[options.locale]
  const term = terms[options.locale]
  const { hive, season, queens } = card
  const title = `${t('title')} ${season.name}`
  const heading = escape(dotted(hive.name, title))
  const figures = FINDINGS.map(
    (name) => `<th class="figure ${name}"><span>${term(`figure.${name}`)}</span></th>`,
  )

  return `<!doctype html>
<html lang="${options.locale}">
<head><meta charset="utf-8"><title>${heading}</title><style>${pageStyle(`Broodbook · ${title}`)}${STYLE}</style></head>
<body>
  <header>
    <div>
      <h1>${heading}</h1>
      ${paragraph(dotted(hive.apiaryName, term(`hiveType.${hive.type}`)))}
      ${queens.map((queen) => paragraph(queenLine(queen, options), 'quiet')).join('')}
      ${paragraph(options.caveat ?? null, 'missing')}
    </div>
    ${BRAND}
  </header>
  <table>
    <thead><tr><th>${t('date')}</th>${figures.join('')}<th>${t('remarks')}</th></tr></thead>
    ${rowsOf(card, options)
      .map((row) => `<tbody><tr>${row}</tr></tbody>`)
      .join('\n')}
  </table>
</body>
</html>`
}
