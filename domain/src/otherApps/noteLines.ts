import { isPlainObject } from 'es-toolkit/predicate/isPlainObject'
import { lowerCase } from 'es-toolkit/string/lowerCase'
import { upperFirst } from 'es-toolkit/string/upperFirst'
import type { AnyFields } from '../records'
import {
  cellText,
  isHeading,
  isWeight,
  sheetPhrases,
  unguardFormula,
  type CsvOptions,
} from '../spreadsheet'
import { dayIn } from './values'

/** These hold codes such as BOTTOM_BOARD, and never the keeper's own words. */
const CODED = [
  'type',
  'status',
  'method',
  'component',
  'side',
  'variant',
  'matingType',
  'miteCountMethod',
]

export function inWords(code: string): string {
  return code === 'CO2' ? code : upperFirst(lowerCase(code))
}

function spell(key: string, value: unknown): string {
  if (Array.isArray(value)) return value.map((one) => spell(key, one)).join('; ')
  if (isPlainObject(value)) return linesOf(value).join(', ')
  if (typeof value !== 'string') return value === false ? '' : String(value ?? '')
  return CODED.includes(key) ? inWords(value) : (dayIn(value) ?? '')
}

/** What has no field, under the file's own names for it. What is empty or unticked gets no line. */
export function linesOf(rest: AnyFields): string[] {
  return Object.entries(rest).flatMap(([key, value]) => {
    if (value === true) return inWords(key)
    const text = spell(key, value)
    return text ? `${inWords(key)}: ${text}` : []
  })
}

/** Values that their fields cannot hold, under the app's names for them. */
export function fieldLinesOf(fields: AnyFields, options: CsvOptions): string[] {
  return Object.keys(fields)
    .filter(isHeading)
    .map((name) => {
      const text = unguardFormula(cellText(name, fields[name], options))
      const unit = isWeight(name) ? ` ${options.unitWeight}` : ''
      return `${sheetPhrases[options.locale](`column.${name}`)}: ${text}${unit}`
    })
}
