import { maxBy } from 'es-toolkit/array/maxBy'
import { partition } from 'es-toolkit/array/partition'
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile'
import { inAnyLanguage } from './anyLanguage'
import { looksLikeDate } from './dates'
import { fold } from './fold'
import { isColumnName, isNameOf } from './headers'
import { refuseOtherForms } from './otherForms'
import {
  filledCells,
  MAX_COLUMNS,
  ROWS_ABOVE_HEADER,
  storable,
  UnreadableSheet,
  type Grid,
  type Table,
  type TableRow,
} from './table'
import { unitNamed } from './units'

const BLANK_OR_RULED = /^[-=_`]*$/
const SUM = /^[\d.,\s]+(kg|lbs?)?$/
const TOTALS = inAnyLanguage(({ total }) => total).map(fold)

interface Section {
  titles: TableRow[]
  header: TableRow
  rows: TableRow[]
}

/** The header has the most column names. Where none is known, it is the first of the fullest rows. */
export function headerScore(cells: string[]): number {
  const filled = cells.slice(0, MAX_COLUMNS).filter((cell) => cell.trim())
  const names = filled.filter(isColumnName).length
  return (names > 1 ? names * MAX_COLUMNS : names) + filled.length
}

function isAnotherHeader(row: TableRow): boolean {
  if (row.cells.some((cell) => /^\d/.test(cell))) return false
  const filled = filledCells(row).slice(0, MAX_COLUMNS)
  const names = filled.filter(isColumnName)
  const saysWhereOrWhen = names.some((name) => isNameOf('hive', name) || isNameOf('at', name))
  return saysWhereOrWhen && names.length >= Math.max(2, filled.length / 2)
}

function repeats({ cells }: TableRow, earlier: TableRow): boolean {
  return (
    earlier.cells.every((cell, place) => cell === (cells[place] ?? '')) &&
    !cells[earlier.cells.length]
  )
}

/** A header that comes again starts a table only under a title of its own, as a second card does. */
function sectionsOf(all: TableRow[], header: TableRow): Section[] {
  let last: Section = { titles: all.slice(0, all.indexOf(header)), header, rows: [] }
  const sections = [last]
  for (const row of all.slice(last.titles.length + 1)) {
    const isRepeat = repeats(row, last.header)
    if (isRepeat || isAnotherHeader(row)) {
      const isTitle = (above: TableRow): boolean =>
        filledCells(above).length === 1 || above.cells.some((cell) => cell.endsWith(':'))
      const titles = takeRightWhile(last.rows, isTitle)
      if (isRepeat && titles.length === 0) continue
      last.rows.length -= titles.length
      last = { titles, header: row, rows: [] }
      sections.push(last)
    } else if (!last.titles.some((title) => repeats(row, title))) last.rows.push(row)
  }
  return sections
}

function isTotal(row: TableRow): boolean {
  if (row.cells.some((cell) => /\d[-./]\d+[-./]\d/.test(cell))) return false
  const [label = '', ...sums] = filledCells(row)
  const [firstWord = ''] = label.split(' ')
  const labels = sums.every((sum) => SUM.test(sum)) ? [label, firstWord] : [label]
  const isLabelled = labels.some((one) => TOTALS.includes(fold(one)))
  return isLabelled && sums.length > 0 && !sums.some(looksLikeDate)
}

function isUnitsRow({ cells }: TableRow): boolean {
  const words = cells.map(fold).filter(Boolean)
  return words.length > 0 && words.every(unitNamed)
}

function tableOf({ titles, header, rows: below }: Section, { name, fromWorkbook }: Grid): Table {
  const units = below[0] && isUnitsRow(below[0]) ? below.shift()?.cells.map(fold) : undefined
  const headers = header.cells.map((cell, place) => {
    // In a header of two rows, "Hive" and "Date" often stand in the upper one alone.
    const above = titles.at(-1)?.cells[place] ?? ''
    const text = cell || (above && isColumnName(above) ? above : '')
    return units?.[place] ? `${text.replace(/\s?[([].*/, '')} (${units[place]})` : text
  })
  const [totals, rows] = partition(below, isTotal)
  return { name, fromWorkbook, titles, headerLine: header.line, headers, rows, totals }
}

/** Finds the tables that stand one below the other in a sheet. There is at least one. */
export function findTables(grid: Grid): Table[] {
  const all = grid.cells
    .map((cells, index) => ({
      line: index + 1,
      cells: cells.map(storable),
    }))
    .filter(({ cells }) => cells.some((cell) => !BLANK_OR_RULED.test(cell)))
  const header = maxBy(all.slice(0, ROWS_ABOVE_HEADER), ({ cells }) => headerScore(cells))
  const tables = header ? sectionsOf(all, header).map((section) => tableOf(section, grid)) : []
  tables.forEach(refuseOtherForms)

  const withRows = tables.filter(({ rows }) => rows.length > 0)
  if (withRows.length === 0) throw new UnreadableSheet('noRows')
  return withRows
}
