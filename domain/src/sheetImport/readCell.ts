import { memoize } from 'es-toolkit/function/memoize'
import { dayOf } from '../dates'
import { instantOf } from '../importing'
import { datesWhatHappened, field } from '../records'
import {
  isDate,
  isNumber,
  kindOfColumn,
  meaningOf,
  readTime,
  saysNo,
  saysNothing,
  unguardFormula,
  wordsIn,
  type Column,
  type TableRow,
} from '../spreadsheet'
import type { DateReader } from './guessDates'
import { remarkOf, type CellReader, type CellResult, type Reading } from './reading'
import { numberReader, type AmountReader } from './readNumber'
import { wordReader } from './readWord'
import { checked } from './rules'

/** How one file spells its values. */
export interface Spelling {
  dateOf: DateReader
  amountOf: AmountReader
}

export type ColumnReader = (text: string, row: TableRow) => CellResult

/** A hive's number as a spreadsheet may write it, "1.2E+01" or "１２", is the name "12". */
function hiveName(text: string): string {
  if (/^[０-９]+$/.test(text)) return text.normalize('NFKC')
  return /^\d([.,]\d+)?e\+0\d$/i.test(text) ? String(parseFloat(text.replace(',', '.'))) : text
}

function textReader(column: Column, reading: Reading): CellReader {
  const remark = remarkOf(column, reading)
  const isAsWritten = reading.isOwn || column === 'note'
  return (written) => {
    if (!isAsWritten && saysNothing(written)) return {}
    if (!isAsWritten && column === 'product' && saysNo(written)) return { keep: true }
    const text = unguardFormula(written).normalize()
    // A cell may name several hives, so their names are checked once they are apart.
    if (column === 'hive') return { values: { hive: isAsWritten ? text : hiveName(text) } }
    // A bare 50 under "Dose (ml)" would lose its unit.
    const lacksUnit = (column === 'dose' || column === 'quantity') && /^[\d.,]+$/.test(text)
    if (lacksUnit && remark) return checked(column, `${text} ${remark}`)
    return checked(column, (column === 'feedType' && meaningOf(column, text)) || text)
  }
}

function dateReader(column: Column, { now }: Reading, dateOf: DateReader): ColumnReader {
  const today = dayOf(now)
  const resultOf = memoize((when: string): CellResult => {
    if (!field.day.safeParse(when.slice(0, 10)).success) return { fault: { cause: 'notDate' } }
    if (column === 'at') return { values: { at: when } }
    const liesAhead = dayOf(when) > today && datesWhatHappened(column)
    if (liesAhead) return { fault: { cause: 'future' } }
    return { values: { [column]: kindOfColumn(column) === 'day' ? dayOf(when) : instantOf(when) } }
  })
  return (text, row) => {
    const when = dateOf(text, row)
    return !when && saysNothing(text) ? {} : resultOf(when ?? '')
  }
}

function readTimeCell(text: string): CellResult {
  const time = readTime(text)
  return time || saysNothing(text) ? { values: { time } } : { fault: { cause: 'notTime' } }
}

function cellReader(column: Column, reading: Reading, amountOf: AmountReader): CellReader {
  if (column === 'time') return readTimeCell
  if (isNumber(column)) return numberReader(column, reading, amountOf)
  const hasChoices = column !== 'feedType' && column in wordsIn('en')
  return hasChoices ? wordReader(column, reading) : textReader(column, reading)
}

/** Reads a column's filled cells. A text that comes again is not read again. */
export function columnReader(
  column: Column,
  reading: Reading,
  { dateOf, amountOf }: Spelling,
): ColumnReader {
  if (isDate(column)) return dateReader(column, reading, dateOf)
  const read = memoize(cellReader(column, reading, amountOf))
  return (text) => read(text)
}
