import { memoize } from 'es-toolkit/function/memoize'
import type { Answers } from '../importing'
import { PHRASES } from '../locales'
import { HEADINGS, splitHeader, titlesOf, type Heading, type Table } from '../spreadsheet'
import { columnKey } from './guessColumns'

/** What the app works out for its sheets, and would work out again. */
const WORKED_OUT: Heading[] = [
  'photos',
  'proof',
  'missing',
  'whereNow',
  'perDay',
  'severity',
  'percent',
]

/** Each of the app's sheets has one of these, which a keeper's own file hardly has. */
const HALLMARKS: Heading[] = [
  'photos',
  'missing',
  'flagNote',
  'winterRest',
  'repeat',
  'supersAdded',
  'washMethod',
  'supersTaken',
  'framesPerSuper',
  'date',
]

const ownNames = memoize(() => {
  const titles = Object.values(PHRASES).flatMap(({ sheets }) => Object.values(sheets.column))
  return new Set(titles.map((title) => splitHeader(title).name))
})

function placesOf(headings: Heading[], { headers }: Table): number[] {
  const titles = headings.flatMap(titlesOf)
  return headers.flatMap((header, place) => (titles.includes(header) ? place : []))
}

/** The weighings' sheet has no hallmark, and is told by its name and its width. */
function isOwnWeighings({ name, headers }: Table): boolean {
  const names = Object.values(PHRASES).map(({ sheets }) => sheets.sheet.weighings)
  return names.includes(name.normalize()) && headers.length === HEADINGS.weighings.length
}

export function isOwnSheet(table: Table): boolean {
  return (
    placesOf(['apiary', 'lotNumber'], table)[0] === 0 &&
    (placesOf(HALLMARKS, table).length > 0 || isOwnWeighings(table)) &&
    table.headers.every((header) => ownNames().has(splitHeader(header).name))
  )
}

/** The answers for a file whose maker is known. The keeper can still change them. */
export function knownAnswers(table: Table): Answers {
  const { headers } = table
  if (isOwnSheet(table)) {
    return Object.fromEntries(placesOf(WORKED_OUT, table).map((at) => [columnKey(at), 'ignored']))
  }
  // Openbeehive's temperament runs from gentle to aggressive, and its stores from good to none.
  const isOpenbeehive = ['calmness', 'youngest_larva'].every((name) => headers.includes(name))
  return isOpenbeehive
    ? {
        kind: 'inspections',
        'scale temperament': 'down',
        [columnKey(headers.indexOf('stores'))]: 'kept',
      }
    : {}
}
