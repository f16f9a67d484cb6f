import { uniqBy } from 'es-toolkit/array/uniqBy'
import { once } from 'es-toolkit/function/once'
import { pickBy } from 'es-toolkit/object/pickBy'
import type { WholeJournal } from '../archive'
import { problemAt, type Ask, type Fault, type Outcome, type Problem } from '../importing'
import { LIMITS } from '../records'
import {
  filledCells,
  isDated,
  isOfHives,
  NEEDS_ONE_OF,
  type Column,
  type TableRow,
} from '../spreadsheet'
import { completeRows } from './completeRows'
import { isOfItsKind } from './entries'
import { fillDown } from './fillDown'
import { giveApiaries } from './guessApiary'
import { guessUses, matchingOf, placesOf, showUses } from './guessColumns'
import { guessKind } from './guessKind'
import { isOwnSheet, knownAnswers } from './knownLayouts'
import { fileColumnsOf } from './matching'
import { guessMissing, type ForAllRows } from './missingColumns'
import type { OpenTable, Reading, Row } from './reading'
import { readRows } from './readRows'
import { hiveSplitter } from './severalHives'
import { namedHives, spreadRows, type Unspread } from './spreadRows'
import { apiaryLister } from './wholeApiary'

export interface Sheet {
  reading: Reading
  /** One for each hive that a row of the file is of. */
  rows: Row[]
  problems: Problem[]
}

/** What is known of a file's maker is preselected, and needs no confirming. */
function withKnownAnswers(open: OpenTable): OpenTable {
  const known = knownAnswers(open.table)
  const isOwn = isOwnSheet(open.table)
  const ask: Ask = (guess) => {
    // A column's guess already has the value that all the answers together give it.
    const value = guess.topic === 'columns' ? guess.value : (known[guess.key] ?? guess.value)
    return open.ask({
      ...guess,
      value,
      doubtful: guess.doubtful && !isOwn && !(guess.key in known),
    })
  }
  const unanswered = pickBy(known, (_answer, key) => !(key in open.answers))
  return { ...open, ask, answers: Object.assign(unanswered, open.answers) }
}

function settleColumns(open: OpenTable): { reading: Reading; forAll: ForAllRows } {
  const fileColumns = fileColumnsOf(open.table)
  const filled = fileColumns.filter(({ samples }) => samples.length > 0)
  const kind = guessKind(open, fileColumns)
  const guessed = guessUses(open, kind, filled)
  const { uses } = guessed
  const forAll = guessMissing(open, kind, uses)
  showUses(open, kind, filled, guessed)

  const columns = { matching: matchingOf(uses), ignored: placesOf(uses, 'ignored') }
  return { reading: { ...open, ...columns, kind, isOwn: isOwnSheet(open.table) }, forAll }
}

function lackOf(column: Column, { values, faults }: Row): Fault | undefined {
  if (values[column]) return
  return (
    faults.find((fault) => fault.column === column || fault.cause === 'extraCells') ?? {
      cause: 'empty',
      column,
    }
  )
}

function faultOfPlace(row: Row, { kind }: Reading): Fault | undefined {
  const { apiary, hive = '' } = row.values
  if (hive.length > LIMITS.name) return { cause: 'tooLong', column: 'hive', limit: LIMITS.name }
  if (kind === 'honeyLots') return lackOf('lotNumber', row)
  return lackOf(!isOfHives(kind) || (kind === 'tasks' && apiary) ? 'apiary' : 'hive', row)
}

function problemOf(
  { line }: TableRow,
  outcome: Outcome,
  fault: Fault,
  { sheet }: Reading,
): Problem {
  return problemAt({ line, sheet }, outcome, fault)
}

/** Leaves out the rows that have such a fault. */
function without(
  { reading, rows, problems }: Sheet,
  faultOf: (row: Row) => Fault | undefined,
): Sheet {
  const sheet: Sheet = { reading, rows: [], problems: [...problems] }
  for (const row of rows) {
    const fault = faultOf(row)
    if (fault) sheet.problems.push(problemOf(row, 'leftOut', fault, reading))
    else sheet.rows.push(row)
  }
  return sheet
}

function readCells(open: OpenTable): Sheet & Unspread {
  const { reading, forAll } = settleColumns(withKnownAnswers(open))
  const { kind, table } = reading
  const { wholeApiary = false, ...given } = forAll
  const filled = fillDown(reading)
  const problems = [...table.titles, ...filled.passedOver, ...table.totals].map((row) =>
    problemOf(row, 'passedOver', { cause: 'noRecord', text: filledCells(row).join(', ') }, reading),
  )
  const read = { reading, rows: readRows(filled.rows, reading, given), problems }
  const dated = isDated(kind) ? without(read, (row) => lackOf('at', row)) : read
  completeRows(dated.rows, reading)
  giveApiaries(dated.rows, reading)
  return {
    ...dated,
    split: hiveSplitter(reading),
    emptyMeansAll: wholeApiary || filled.wholeApiary,
  }
}

function faultsInNote(row: Row, { kind }: Reading): Fault[] {
  if (row.faults.length > 0 || isOfItsKind(row, kind)) return row.faults
  return [{ cause: 'becomesNote', column: NEEDS_ONE_OF[kind]?.[0] }]
}

/** A file's sheets are read together, since "All" in one means the hives of the others too. */
export function readSheets(tables: OpenTable[], held: WholeJournal): Sheet[] {
  const sheets = tables.map(readCells)
  const everyHive = once(() => apiaryLister(held, sheets.flatMap(namedHives)))

  return sheets.map((sheet) => {
    const { reading } = sheet
    const spread = { ...sheet, rows: spreadRows(sheet, (row) => everyHive()(row)) }
    const { rows, problems } = without(spread, (row) => faultOfPlace(row, reading))
    const inNotes = rows.flatMap((row) =>
      faultsInNote(row, reading).map((fault) => problemOf(row, 'inNote', fault, reading)),
    )
    return {
      reading,
      rows,
      problems: uniqBy(
        [...problems, ...inNotes],
        ({ line, cause, column }) => `${line} ${cause} ${column}`,
      ),
    }
  })
}
