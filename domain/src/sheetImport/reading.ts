import { uniq } from 'es-toolkit/array/uniq'
import type { Fault, Guess, ImportText, Surroundings } from '../importing'
import type { Fields, Queen, RecordType } from '../records'
import { splitHeader, type Column, type SheetKind, type Table, type TableRow } from '../spreadsheet'

/** The place in the file of each column that is read. */
export type Matching = Partial<Record<Column, number>>

export interface OpenTable extends Surroundings {
  table: Table
  /** Its name, where the file has several tables. */
  sheet?: string
  t: ImportText
}

/** A table whose kind and columns are settled. */
export interface Reading extends OpenTable {
  kind: SheetKind
  matching: Matching
  /** The places of the columns that are not even kept in the note. */
  ignored: number[]
  /** The app wrote it, so each cell means just what it says. */
  isOwn: boolean
}

type FieldValue<Name> = {
  [T in RecordType]: Name extends keyof Fields<T> ? NonNullable<Fields<T>[Name]> : never
}[RecordType]

type OtherValues = Record<'apiary' | 'hive' | 'time' | 'goneOn', string> &
  Record<'durationDays' | 'percent', number> & { queenOrigin: Queen['origin'] }

/** What a row says, with weights in kg. `at` has a time and a zone only where the file gives them. */
export type Values = {
  [C in Column]?: C extends keyof OtherValues ? OtherValues[C] : FieldValue<C>
} & { lotId?: string }

export interface Row extends TableRow {
  values: Values
  /** The columns whose cells go into the note, since no field holds all that they say. */
  kept: Column[]
  faults: Fault[]
  /** Its cells do not stand under their headers. */
  isShifted?: boolean
}

/** What one cell comes to. With none of these, it says nothing. */
export interface CellResult {
  values?: Values
  /** The value is only near to what the cell says. */
  keep?: boolean
  fault?: Pick<Fault, 'cause' | 'limit'>
}

export type CellReader = (text: string) => CellResult

export function cellOf({ cells }: TableRow, column: Column, { matching }: Reading): string {
  const place = matching[column]
  return place === undefined ? '' : (cells[place] ?? '')
}

/** The different texts that a column holds. */
export function textsOf(column: Column, reading: Reading): string[] {
  if (reading.matching[column] === undefined) return []
  return uniq(reading.table.rows.map((row) => cellOf(row, column, reading)))
}

export function headerAt(place: number, { table, t }: OpenTable): string {
  return (
    table.headers[place]?.replace(/\s+/g, ' ').replace(/ ?:$/, '') ||
    t('unnamed', { number: place + 1 })
  )
}

export function headerOf(column: Column, reading: Reading): string {
  return headerAt(reading.matching[column] ?? 0, reading)
}

/** What a column's header has in brackets. */
export function remarkOf(column: Column, reading: Reading): string {
  return splitHeader(headerOf(column, reading)).remark
}

/** Takes a value back, and sends its cell to the note. */
export function reject(
  row: Row,
  column: Column,
  fault: Pick<Fault, 'cause' | 'limit'>,
  reading: Reading,
): void {
  Reflect.deleteProperty(row.values, column)
  row.kept.push(column)
  row.faults.push({ ...fault, column, text: cellOf(row, column, reading) })
}

export function labelled<Value extends string>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Guess['options'] {
  return values.map((value) => ({ value, label: labelOf(value) }))
}
