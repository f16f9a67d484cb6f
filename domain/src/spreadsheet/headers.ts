import { memoize } from 'es-toolkit/function/memoize'
import { LANGUAGES } from '../language'
import { exactly, inAnyLanguage } from './anyLanguage'
import { columnsOf, SHEET_KINDS, type Column } from './columns'
import { fold, plain } from './fold'
import { sheetPhrases, type Heading } from './phrases'
import { BEFORE_UNIT, unitNamed } from './units'

const LONGEST_HEADER = 100
const START_AND_LAST_WORD = exactly(String.raw`(.+?)(?: ${BEFORE_UNIT})?[\s_/,]+([a-z]+)`)

/** "Weight (kg)", "Gewicht in kg" and "weightKg" are each a name with the remark "kg". */
export function splitHeader(header: string): { name: string; remark: string } {
  const text = plain(header.slice(0, LONGEST_HEADER).replace(/([a-z])(kg|lbs?)\s*$/i, '$1 $2'))
  const [, name, bracketed] =
    /^(.+)[([](.*)[)\]]$/.exec(text) ?? /^(.+) (1[-–]\d+)$/.exec(text) ?? []
  if (name && bracketed) return { name: fold(name), remark: bracketed.trim() }
  const [, start = '', lastWord = ''] = START_AND_LAST_WORD.exec(text) ?? []
  return unitNamed(lastWord)
    ? { name: fold(start), remark: lastWord }
    : { name: fold(text), remark: '' }
}

/** Some of the app's own sheets have their date or their note under another heading. */
const OTHER_HEADINGS: Partial<Record<Column, Heading[]>> = {
  at: ['dueAt', 'date', 'extractedOn'],
  note: ['text'],
}

export function titlesOf(heading: Heading): string[] {
  return LANGUAGES.map((language) => sheetPhrases[language](`column.${heading}`))
}

function asNames(headers: string[]): string[] {
  return headers.map((header) => splitHeader(header).name)
}

/** Names that can as well mean something else. */
export const vagueNamesOf = memoize((column: Column): string[] => {
  const listed = (names: Partial<Record<Column, string>>): string | undefined => names[column]
  return asNames(inAnyLanguage(({ vagueColumns }) => listed(vagueColumns)))
})

/** What a column is plainly called, as it is written. */
export function spellingsOf(column: Column): string[] {
  const listed = (names: Partial<Record<Column, string>>): string | undefined => names[column]
  const titles = [column, ...(OTHER_HEADINGS[column] ?? [])].flatMap(titlesOf)
  return [...titles, column, ...inAnyLanguage(({ columns }) => listed(columns))]
}

/** The most exact name comes first. */
export const namesOf = memoize((column: Column): string[] => [
  ...asNames(spellingsOf(column)),
  ...vagueNamesOf(column),
])

export function isNameOf(column: Column, header: string): boolean {
  return namesOf(column).includes(splitHeader(header).name)
}

const everyName = memoize(() => new Set(SHEET_KINDS.flatMap(columnsOf).flatMap((c) => namesOf(c))))

export function isColumnName(cell: string): boolean {
  return everyName().has(splitHeader(cell).name)
}
