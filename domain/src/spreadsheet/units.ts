import type { FieldKind } from '../records'
import { toKg } from '../units'
import { anyOf, exactly } from './anyLanguage'
import { isWeight, kindOfColumn, type Column } from './columns'
import { plain } from './fold'

export const SHEET_WEIGHTS = ['kg', 'lb', 'g', '500 g'] as const
export const SHEET_UNITS = [...SHEET_WEIGHTS, 'l', 'qt', 'gal'] as const

export type SheetUnit = (typeof SHEET_UNITS)[number]

export const BEFORE_UNIT = anyOf(({ beforeUnit }) => beforeUnit)

const SPELLINGS = SHEET_UNITS.map((unit) => ({
  unit,
  spelling: exactly(String.raw`(?:${BEFORE_UNIT} )?${anyOf(({ units }) => units[unit])}\.?`),
}))

const WEEKS = anyOf(({ weeks }) => weeks)
const IN_WEEKS = exactly(WEEKS)

const MEASURES: Partial<Record<FieldKind, RegExp>> = {
  days: exactly(`${anyOf(({ days }) => days)}|${WEEKS}`),
  frames: exactly(String.raw`#|0\D+[36]0|${anyOf(({ frames }) => frames)}`),
  score: exactly(String.raw`1(\W+| ${anyOf(({ withinRange }) => withinRange)} )5|/5`),
}

export function unitNamed(text: string): SheetUnit | undefined {
  const word = plain(text)
  return SPELLINGS.find(({ spelling }) => spelling.test(word))?.unit
}

/** Whether a word beside a number, or in its header, is what the app measures that column in. */
export function isMeasureOf(column: Column, word: string): boolean {
  if (word === '') return true
  if (column === 'percent') return word === '%'
  if (isWeight(column)) return unitNamed(word) !== undefined
  const kind = kindOfColumn(column)
  return Boolean(kind && MEASURES[kind]?.test(word))
}

export function isWeeks(word: string): boolean {
  return IN_WEEKS.test(word)
}

export function kilogramsOf(amount: number, unit: (typeof SHEET_WEIGHTS)[number]): number {
  if (unit === 'g') return amount / 1000
  return unit === '500 g' ? amount / 2 : toKg(amount, unit)
}
