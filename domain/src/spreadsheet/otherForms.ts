import { millisecondsInHour } from 'date-fns/constants'
import { uniq } from 'es-toolkit/array/uniq'
import { anyOf } from './anyLanguage'
import { dateReadings, dateWithin, looksLikeDate, yearlessReadings } from './dates'
import { plain } from './fold'
import { isNameOf } from './headers'
import { looksLikeNumber } from './numbers'
import { MAX_COLUMNS, UnreadableSheet, type Table } from './table'

const SENSOR = new RegExp(`(^|[^a-z])${anyOf(({ sensors }) => sensors)}($|[^a-z])`)
const ROWS_TO_JUDGE_BY = 4
const LONGEST_STEP_MS = 12 * millisecondsInHour
const JITTER_MS = 120_000

function comesAtEvenSteps(texts: string[]): boolean {
  return ['dayFirst', 'monthFirst'].some((order) => {
    const times = texts.map((text) => Date.parse(dateReadings(text)[order] ?? ''))
    const [first = 0, ...steps] = times
      .slice(1)
      .map((time, at) => Math.abs(time - Number(times[at])))
    const isEven = steps.length > 0 && steps.every((step) => Math.abs(step - first) <= JITTER_MS)
    return isEven && first > 0 && first <= LONGEST_STEP_MS
  })
}

/** A device writes by the clock, and from row to row only its numbers change. */
function isScaleLog({ headers, rows }: Table): boolean {
  if (!headers.some((header) => SENSOR.test(plain(header)))) return false
  const changing = headers
    .slice(0, MAX_COLUMNS)
    .map((header, place) => ({
      header,
      texts: rows.slice(0, ROWS_TO_JUDGE_BY).map(({ cells }) => cells[place] ?? ''),
    }))
    .filter(({ texts }) => uniq(texts).length > 1)
  const others = changing.filter(({ texts }) => !comesAtEvenSteps(texts))
  return (
    others.length < changing.length &&
    others.every(({ header, texts }) => !isNameOf('hive', header) && texts.every(looksLikeNumber))
  )
}

function countDates(cells: string[]): number {
  const isDate = (cell: string): boolean =>
    dateWithin(cell) !== undefined || (/[/a-z]/i.test(cell) && 'dayFirst' in yearlessReadings(cell))
  return cells.slice(0, MAX_COLUMNS).filter(isDate).length
}

/** Throws for a table that does not hold one record in each row. */
export function refuseOtherForms(table: Table): void {
  const { titles, headerLine } = table
  const headers = table.headers.slice(0, MAX_COLUMNS)
  const hives = headers.filter((header) => isNameOf('hive', header))
  const dates = headers.filter((header) => isNameOf('at', header))
  const refuse = (reason: UnreadableSheet['reason']): never => {
    throw new UnreadableSheet(reason, headerLine)
  }

  const datesAbove = dates.length === 0 && titles.some(({ cells }) => countDates(cells) > 1)
  const datesInHeader = hives.length + dates.length > 0 && countDates(headers) > 1
  if (datesAbove || datesInHeader) refuse('datesAcross')
  if (headers.some(looksLikeDate)) refuse('noHeader')
  const named = headers.filter(Boolean)
  const comesTwice =
    (hives.length > 1 || dates.length > 1) && 2 * uniq(named).length <= named.length
  if (comesTwice) refuse('sideBySide')
  if (isScaleLog(table)) refuse('scaleReadings')
}
