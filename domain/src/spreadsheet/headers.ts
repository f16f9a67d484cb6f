import { maxBy } from 'es-toolkit/array/maxBy'
import { memoize } from 'es-toolkit/function/memoize'
import { LANGUAGES } from '../language'
import { exactly, inAnyLanguage } from './anyLanguage'
import {
  columnsOf,
  isNumber,
  isWeight,
  REQUIRED,
  SHEET_KINDS,
  type Column,
  type SheetKind,
} from './columns'
import { fold, plain } from './fold'
import { sheetPhrases } from './phrases'
import { BEFORE_UNIT, isMeasureOf, unitNamed } from './units'

/** The place in the file of each column that is read. */
export type Matching = Partial<Record<Column, number>>

const LONGEST_HEADER = 100
const START_AND_LAST_WORD = exactly(String.raw`(.+?)(?: ${BEFORE_UNIT})?[\s_/,]+([a-z]+)`)

/** "Weight (kg)", "Gewicht in kg" and "weightKg" are each a name with the remark "kg". */
export function splitHeader(header: string): { name: string; remark: string } {
  const text = plain(header.slice(0, LONGEST_HEADER).replace(/([a-z])(kg|lbs?)\s*$/i, '$1 $2'))
  const [, name, bracketed] = /^(.+)[([](.*)[)\]]$/.exec(text) ?? []
  if (name && bracketed) return { name: fold(name), remark: bracketed.trim() }
  const [, start = '', lastWord = ''] = START_AND_LAST_WORD.exec(text) ?? []
  return unitNamed(lastWord)
    ? { name: fold(start), remark: lastWord }
    : { name: fold(text), remark: '' }
}

/** The most exact name comes first. */
const namesOf = memoize((column: Column): string[] => {
  const titles = LANGUAGES.map((language) => sheetPhrases[language](`column.${column}`))
  const listed = (names: Partial<Record<Column, string>>): string | undefined => names[column]
  const others = inAnyLanguage(({ columns }) => listed(columns))
  const vague = inAnyLanguage(({ vagueColumns }) => listed(vagueColumns))
  return [...titles, column, ...others, ...vague].map((name) => splitHeader(name).name)
})

/** "Stores (kg)" is not frames, and "Temperament (1–10)" is not our scale. */
function measuresTheSame(column: Column, remark: string): boolean {
  return !isNumber(column) || isWeight(column) || isMeasureOf(column, remark)
}

export function matchColumns(kind: SheetKind, headers: string[]): Matching {
  const unmatched = new Set(headers.map((header, place) => ({ ...splitHeader(header), place })))
  const matching: Matching = {}
  for (const column of columnsOf(kind)) {
    const names = namesOf(column)
    const fitting = [...unmatched].filter(
      ({ name, remark }) => names.includes(name) && measuresTheSame(column, remark),
    )
    // "Remarks" is as much a note as "Notes" is, but "Name" gives way to "Hive".
    const best = column === 'note' ? fitting[0] : maxBy(fitting, ({ name }) => -names.indexOf(name))
    if (!best) continue
    matching[column] = best.place
    unmatched.delete(best)
  }
  return matching
}

export function unmatchedRequired(kind: SheetKind, matching: Matching): Column[] {
  return REQUIRED[kind].filter((column) => matching[column] === undefined)
}

export function likeliestKind(headers: string[]): SheetKind {
  return maxBy(SHEET_KINDS, (kind) => {
    const matching = matchColumns(kind, headers)
    const isComplete = unmatchedRequired(kind, matching).length === 0
    return Object.keys(matching).length + (isComplete ? 0.5 : 0)
  })
}

const everyName = memoize(() => new Set(SHEET_KINDS.flatMap(columnsOf).flatMap((c) => namesOf(c))))

export function isColumnName(cell: string): boolean {
  return everyName().has(splitHeader(cell).name)
}
