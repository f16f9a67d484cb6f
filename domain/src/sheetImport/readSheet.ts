import { uniqBy } from 'es-toolkit/array/uniqBy'
import { pickBy } from 'es-toolkit/object/pickBy'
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
import { spreadRows } from './spreadRows'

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

export function readSheet(open: OpenTable): Sheet {
  const { reading, forAll } = settleColumns(withKnownAnswers(open))
  const { kind, table, sheet } = reading
  const problems: Problem[] = []
  const list = ({ line }: TableRow, outcome: Outcome, fault: Fault): void =>
    void problems.push(problemAt({ line, sheet }, outcome, fault))
  const without = (rows: Row[], faultOf: (row: Row) => Fault | undefined): Row[] =>
    rows.filter((row) => {
      const fault = faultOf(row)
      if (fault) list(row, 'leftOut', fault)
      return !fault
    })

  const { wholeApiary = false, ...given } = forAll
  const filled = fillDown(reading)
  const read = readRows(filled.rows, reading, given)
  const dated = isDated(kind) ? without(read, (row) => lackOf('at', row)) : read
  completeRows(dated, reading)
  giveApiaries(dated, reading)
  const spread = spreadRows(dated, reading, wholeApiary || filled.wholeApiary)
  const rows = without(spread, (row) => faultOfPlace(row, reading))

  for (const row of rows) {
    for (const fault of row.faults) list(row, 'inNote', fault)
    if (row.faults.length === 0 && !isOfItsKind(row, kind)) {
      list(row, 'inNote', { cause: 'becomesNote', column: NEEDS_ONE_OF[kind]?.[0] })
    }
  }
  for (const row of [...table.titles, ...filled.passedOver, ...table.totals]) {
    list(row, 'passedOver', { cause: 'noRecord', text: filledCells(row).join(', ') })
  }
  return {
    reading,
    rows,
    problems: uniqBy(problems, ({ line, cause, column }) => `${line} ${cause} ${column}`),
  }
}
