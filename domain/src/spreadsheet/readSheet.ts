import { DEFAULT_PREFERENCES } from '../accounts'
import { formatsFor, type Language } from '../language'
import { weightHeader, type Choices } from './choices'
import { columnsOf, isDate, isNumber, type Column } from './columns'
import { settle, type Cell, type Doubt } from './conventions'
import { dateReadings } from './dates'
import { splitHeader, unmatchedRequired } from './headers'
import { numberReadings } from './numbers'
import { sheetPhrases } from './phrases'
import { Fault, type Problem } from './problems'
import { readRow, type MatchedColumn, type SheetRow } from './readRow'
import type { Table } from './readTable'
import { isTick } from './words'

export interface Question {
  about: 'dates' | 'numbers'
  text: string
  options: { value: string; label: string }[]
}

export type NumberedRow = SheetRow & { line: number }

export interface Sheet {
  rows: NumberedRow[]
  problems: Problem[]
  /** What the file cannot settle, answered or not. */
  questions: Question[]
  /** What the keeper has yet to say. No row is read until this is empty. */
  waitingFor: string[]
}

function matchedColumns({ headers }: Table, { kind, matching }: Choices): MatchedColumn[] {
  return columnsOf(kind).flatMap((column) => {
    const place = matching[column]
    if (place === undefined) return []
    return { column, place, remark: splitHeader(headers[place] ?? '').remark }
  })
}

function ask(about: Question['about'], doubt: Doubt<string | number>, locale: Language): Question {
  const format = formatsFor({ ...DEFAULT_PREFERENCES, locale })
  const spell = (reading: string | number): string =>
    typeof reading === 'string'
      ? format.date(reading)
      : format.number(reading, { max: 3, grouped: false })
  return {
    about,
    text: sheetPhrases[locale](`ask.${about}`, { text: doubt.text, line: doubt.line }),
    options: Object.entries(doubt.readings).map(([value, read]) => ({ value, label: spell(read) })),
  }
}

function unsaid(table: Table, choices: Choices, questions: Question[], locale: Language): string[] {
  const t = sheetPhrases[locale]
  const columns = unmatchedRequired(choices.kind, choices.matching)
  const unanswered = questions.filter(
    ({ about, options }) => !options.some(({ value }) => value === choices[about]),
  )
  return [
    ...columns.map((column) => t('ask.column', { column: t(`column.${column}`) })),
    ...(choices.unit
      ? []
      : [t('ask.unit', { column: weightHeader(table.headers, choices) ?? '' })]),
    ...unanswered.map(({ text }) => text),
  ]
}

export function readSheet(table: Table, choices: Choices, locale: Language): Sheet {
  const columns = matchedColumns(table, choices)
  const cellsOf = (holds: (column: Column) => boolean): Cell[] => {
    const places = columns.filter(({ column }) => holds(column)).map(({ place }) => place)
    return table.rows.flatMap(({ line, cells }) =>
      places.map((at) => ({ line, text: cells[at] ?? '' })),
    )
  }
  const settled = {
    dates: settle(cellsOf(isDate), dateReadings, choices.dates),
    numbers: settle(cellsOf(isNumber), numberReadings, choices.numbers),
  }
  const questions = (['dates', 'numbers'] as const).flatMap((about) => {
    const { doubt } = settled[about]
    return doubt ? ask(about, doubt, locale) : []
  })
  const waitingFor = unsaid(table, choices, questions, locale)
  const sheet: Sheet = { rows: [], problems: [], questions, waitingFor }
  if (!choices.unit || waitingFor.length > 0) return sheet

  const sightings = cellsOf((column) => column === 'queenSeen' || column === 'eggsSeen')
  const xMeansNo = sightings.some(({ text }) => isTick(text))
  const spelling = { ...settled, unit: choices.unit, xMeansNo }
  for (const { line, cells } of table.rows) {
    const read =
      cells.length > table.width
        ? new Fault('hive', 'extraCells')
        : readRow(choices.kind, cells, columns, spelling)
    if (!(read instanceof Fault)) sheet.rows.push({ ...read, line })
    else
      sheet.problems.push({
        fault: read,
        line,
        text: cells[choices.matching[read.column] ?? -1] ?? '',
      })
  }
  return sheet
}
