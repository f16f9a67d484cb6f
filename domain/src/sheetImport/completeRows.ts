import { once } from 'es-toolkit/function/once'
import { range } from 'es-toolkit/math/range'
import { dayOf, yearOf } from '../dates'
import { sameName } from '../hives'
import { askQueenOrigin, instantOf } from '../importing'
import { markColorOf } from '../queens'
import { saysYes, type SheetKind } from '../spreadsheet'
import { countCompleter, washCompleter } from './completeMites'
import { completeTreatment, DISAGREES, feedingCompleter } from './completeWork'
import { cellOf, reject, type Reading, type Row } from './reading'

type Completer = (reading: Reading) => (row: Row) => void

/** A queen's year, colour and first day each stand in for the others. */
const queenCompleter: Completer = (reading) => {
  const thisYear = yearOf(dayOf(reading.now))
  const usualOrigin = once(() => askQueenOrigin(reading))

  return (row) => {
    const { values } = row
    if ((values.year ?? 0) > thisYear) reject(row, 'year', { cause: 'future' }, reading)
    const cameIn = values.startedOn ? yearOf(values.startedOn) : undefined
    const latest = cameIn ?? thisYear
    const ofHerColor = range(latest - 4, latest + 1).find(
      (one) => markColorOf(one) === values.markColor,
    )
    const year = values.year ?? ofHerColor ?? cameIn
    values.markColor = year ? (values.markColor ?? markColorOf(year)) : undefined
    if (!year) return
    values.year = year
    values.startedOn ??= `${year}-01-01`
    values.queenOrigin ??= usualOrigin()
    if (values.endedOn && values.endedOn < values.startedOn)
      reject(row, 'endedOn', DISAGREES, reading)
  }
}

/** The number of a lot that the journal lacks stays in the note. */
const lotCompleter: Completer =
  ({ held }) =>
  ({ values, kept }) => {
    const { lotNumber } = values
    const lot = lotNumber && held.honeyLot.find((one) => sameName(one.lotNumber, lotNumber))
    if (lot) values.lotId = lot.id
    else kept.push('lotNumber')
  }

const COMPLETERS: Partial<Record<SheetKind, Completer>> = {
  treatments: (reading) => (row) => completeTreatment(row, reading),
  feedings: feedingCompleter,
  harvests: lotCompleter,
  honeyTakes: lotCompleter,
  varroaCounts: countCompleter,
  miteWashes: washCompleter,
  queens: queenCompleter,
  hives: (reading) => (row) => {
    const { goneOn, status } = row.values
    if (goneOn && (status === 'active' || status === 'queenless'))
      reject(row, 'goneOn', DISAGREES, reading)
    if (!row.values.goneOn) row.kept.push('deathCause')
  },
  tasks: (reading) => (row) => {
    const done = cellOf(row, 'doneAt', reading)
    if (saysYes(done) || /^x$/i.test(done)) row.values.doneAt = instantOf(row.values.at ?? '')
  },
  apiaries: (reading) => (row) => {
    const { lat, lon } = row.values
    if ((lat === undefined) === (lon === undefined)) return
    reject(row, lat === undefined ? 'lon' : 'lat', { cause: 'unread' }, reading)
  },
}

/** Works out what a record needs and its row leaves unsaid, and takes back what cannot be so. */
export function completeRows(rows: Row[], reading: Reading): void {
  const complete = COMPLETERS[reading.kind]?.(reading)
  if (complete) rows.forEach(complete)
}
