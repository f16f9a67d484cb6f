import { dayOf } from '../dates'
import { columnsOf, type TableRow } from '../spreadsheet'
import { guessDates } from './guessDates'
import { columnReader } from './readCell'
import { reject, type Reading, type Row, type Values } from './reading'
import { guessDecimalMark } from './readNumber'

/**
 * A separator without quotation marks gives a row a cell too many. In the last column that does no
 * harm. In "48,2" it moves all that follows, which shows in a fault or a number at the row's end.
 */
function checkWidth(row: Row, { table, matching }: Reading): void {
  const width = table.headers.length
  if (row.cells.length <= width) return
  const hasMore = row.cells.slice(width).some(Boolean)
  const endsInNumber = /^\d+$/.test(row.cells[width - 1] ?? '')
  row.isShifted = hasMore
    ? endsInNumber || row.faults.length > 0
    : endsInNumber && matching.note === width - 1
  if (hasMore || row.isShifted) row.faults.unshift({ cause: 'extraCells' })
}

/** `given` are the values of all rows, for which the file has no column. */
export function readRows(rows: TableRow[], reading: Reading, given: Values): Row[] {
  const spelling = { dateOf: guessDates(reading, rows), amountOf: guessDecimalMark(reading) }
  const columns = columnsOf(reading.kind).flatMap((column) => {
    const place = reading.matching[column]
    return place === undefined
      ? []
      : { column, place, read: columnReader(column, reading, spelling) }
  })

  return rows.map(({ line, cells }) => {
    const row: Row = { line, cells, values: { ...given }, kept: [], faults: [] }
    for (const { column, place, read } of columns) {
      const text = cells[place]
      if (!text) continue
      const { values, keep, fault } = read(text, row)
      if (fault) reject(row, column, fault, reading)
      else if (keep) row.kept.push(column)
      Object.assign(row.values, values)
    }
    const { at, time } = row.values
    if (at && time) row.values.at = `${dayOf(at)}T${time}`
    checkWidth(row, reading)
    return row
  })
}
