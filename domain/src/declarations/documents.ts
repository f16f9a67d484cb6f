import { listNames } from '../hives'
import { dotted, formatsFor, phrasebook } from '../language'
import { PHRASES } from '../locales'
import {
  csvWithCaveat,
  documentHtml,
  tableHtml,
  type CaveatOptions,
  type DocumentOptions,
} from '../register/documents'
import { paragraph } from '../register/printedColumns'
import { sheetPhrases } from '../spreadsheet/phrases'
import type { Declaration } from './declaration'

export const declarationPhrases = phrasebook(PHRASES, 'declarations')

function asCells(rows: (string | null)[][]): string[][] {
  return rows.map((row) => row.map((text) => paragraph(text)))
}

function countsHtml({ day, apiaries, colonies }: Declaration, options: DocumentOptions): string {
  const t = declarationPhrases[options.locale]
  const say = sheetPhrases[options.locale]
  const { date, number } = formatsFor(options)
  const degrees = (value: number | null): string | null =>
    value === null ? null : number(value, { max: 5 })
  const columns = [
    { title: say('column.apiary'), width: 55 },
    { title: t('coloniesTitle'), width: 15 },
    { title: say('column.lat'), width: 15 },
    { title: say('column.lon'), width: 15 },
  ]
  const counts = apiaries.map((one) => [
    one.name,
    number(one.colonies),
    degrees(one.lat),
    degrees(one.lon),
  ])
  const total = [t('total'), number(colonies)].map((text) => `<b>${paragraph(text)}</b>`)
  const rows = [...asCells(counts), total]
  return tableHtml({ heading: t('on', { date: date(day) }), columns, rows }, options)
}

function movementsHtml({ year, movements }: Declaration, options: DocumentOptions): string {
  const t = declarationPhrases[options.locale]
  const say = sheetPhrases[options.locale]
  const { date, number } = formatsFor(options)
  const columns = [
    { title: say('column.at'), width: 17 },
    { title: say('column.fromApiaryName'), width: 19 },
    { title: say('column.toApiaryName'), width: 19 },
    { title: t('howMany'), width: 8 },
    { title: say('sheet.hives'), width: 37 },
  ]
  const moved = movements.map(({ day, from, to, hives }) => [
    date(day),
    from.name,
    to.name,
    number(hives.length),
    listNames(hives),
  ])
  const rows = asCells(moved.length > 0 ? moved : [[t('noMovements')]])
  return tableHtml({ heading: t('movements', { year }), columns, rows }, options)
}

export function declarationHtml(declaration: Declaration, options: DocumentOptions): string {
  const t = declarationPhrases[options.locale]
  const { year, highest } = declaration
  const summary = dotted(
    t('highest', { year }),
    t('colonies', { count: highest.colonies }),
    highest.colonies > 0 && t('firstOn', { date: formatsFor(options).date(highest.firstOn) }),
  )
  const body = countsHtml(declaration, options) + movementsHtml(declaration, options)
  return documentHtml(
    { title: `${t('title')} ${year}`, summary, body, footnote: t('rule') },
    options,
  )
}

/** A row for each colony that was moved. */
export function movementsCsv({ movements }: Declaration, options: CaveatOptions): string {
  const rows = movements.flatMap(({ at, from, to, hives }) =>
    hives.map(({ name }) => ({ at, hive: name, fromApiaryName: from.name, toApiaryName: to.name })),
  )
  return csvWithCaveat(['hive', 'at', 'fromApiaryName', 'toApiaryName'], rows, options)
}
