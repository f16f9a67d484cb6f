import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { formatsFor } from '../language'
import {
  columnsOf,
  dateReadings,
  isDate,
  NO_YEAR,
  yearlessReadings,
  type Readings,
  type TableRow,
} from '../spreadsheet'
import { isUnclear, readBy, weigh, type Evidence } from './conventions'
import { guessYears } from './guessYears'
import { cellOf, labelled, textsOf, type Reading } from './reading'

const ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const

export type DateReader = (text: string, row: TableRow) => string | undefined

type ReadingsOf = (text: string) => Readings<string>

function anyReadings(text: string): Readings<string> {
  const readings = dateReadings(text)
  return Object.keys(readings).length > 0 ? readings : yearlessReadings(text)
}

function isInSequence(days: string[]): boolean {
  const sorted = [...days].sort()
  return [sorted, [...sorted].reverse()].some((all) => all.every((day, at) => day === days[at]))
}

/** One date typed the other way round must not turn all the others, so their sequence counts too. */
function likeliestOrder(
  { leader, lead, unclear }: Evidence,
  texts: string[],
  readingsOf: ReadingsOf,
): string | undefined {
  if (2 * lead >= unclear) return leader
  const all = texts.map(readingsOf).filter((readings) => Object.keys(readings).length > 0)
  const [inSequence, another] = ORDERS.filter((order) => {
    const days = all.flatMap((readings) => readBy(readings, order) ?? [])
    return days.length === all.length && isInSequence(days)
  })
  return inSequence && !another && !all.every(isUnclear) ? inSequence : leader
}

function askOrder(
  evidence: Evidence,
  reading: Reading,
  readingsOf: ReadingsOf,
): string | undefined {
  const { table, ask, t, preferences } = reading
  const { example: text, lead, unclear, isMixed } = evidence
  const format = formatsFor(preferences)
  const readings = readingsOf(text)
  const spell = (day = ''): string =>
    day.startsWith(NO_YEAR) ? format.dayAndMonth(day.replace(NO_YEAR, '2000')) : format.date(day)
  return ask({
    key: 'dates',
    topic: 'file',
    question: t('ask.dates', {
      text,
      line: table.rows.find(({ cells }) => cells.includes(text))?.line ?? 0,
    }),
    options: labelled(
      ORDERS.filter((order) => order in readings),
      (order) => t(`order.${order}`, { date: spell(readings[order]) }),
    ),
    value: likeliestOrder(evidence, textsOf('at', reading), readingsOf),
    doubtful: isMixed || lead < unclear,
  })
}

export function guessDates(reading: Reading, rows: TableRow[]): DateReader {
  const columns = columnsOf(reading.kind).filter(isDate)
  const texts = uniq(columns.flatMap((column) => textsOf(column, reading)))
  const readingsOf = memoize(anyReadings)
  const evidence = weigh(texts, readingsOf)
  const order = evidence && askOrder(evidence, reading, readingsOf)
  // While the order is open any will do, so that the year is asked at the same time.
  const read = memoize((text: string) => readBy(readingsOf(text), order ?? 'dayFirst'))

  const yearless = texts.find((text) => read(text)?.startsWith(NO_YEAR))
  if (!yearless) return (text) => read(text)
  const dateOf = (row: TableRow): string | undefined =>
    columns.map((column) => read(cellOf(row, column, reading))).find(Boolean)
  const years = guessYears(
    reading,
    yearless,
    rows.map((row) => ({ row, date: dateOf(row) })),
  )
  return (text, { line }) => read(text)?.replace(/^0000/, years.get(line) ?? NO_YEAR)
}
