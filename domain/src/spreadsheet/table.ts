export const MAX_SHEET_MB = 25
export const MAX_SHEET_ROWS = 200_000
/** A workbook's cells take several times the room of a CSV file's. */
export const MAX_UNPACKED_MB = 50
/** Columns after these cannot be matched, and go into the note. */
export const MAX_COLUMNS = 200
export const ROWS_ABOVE_HEADER = 30

export class UnreadableSheet extends Error {
  constructor(
    readonly reason:
      | 'tooLarge'
      | 'workbookTooLarge'
      | 'damagedWorkbook'
      | 'notText'
      | 'noRows'
      | 'noHeader'
      | 'badQuotes'
      | 'datesAcross'
      | 'sideBySide'
      | 'scaleReadings',
    readonly line = 1,
    options?: ErrorOptions,
  ) {
    super(`Unreadable spreadsheet: ${reason}`, options)
  }
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_SHEET_MB * 1e6) throw new UnreadableSheet('tooLarge')
}

/** All the cells of a CSV file, or of one sheet of a workbook. */
export interface Grid {
  name: string
  cells: string[][]
  /** A workbook's numbers come with a decimal point, whatever its language. */
  fromWorkbook?: boolean
}

export interface TableRow {
  /** Counted as a spreadsheet numbers its rows, where a cell with line breaks is still one. */
  line: number
  cells: string[]
}

export interface Table extends Omit<Grid, 'cells'> {
  /** The rows above the header. */
  titles: TableRow[]
  headerLine: number
  headers: string[]
  rows: TableRow[]
  totals: TableRow[]
}

/** What a text means under each convention that can read it, such as day first or month first. */
export type Readings<Value> = Record<string, Value>

export function storable(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '').trim()
}

export function filledCells({ cells }: TableRow): string[] {
  return cells.filter(Boolean)
}
