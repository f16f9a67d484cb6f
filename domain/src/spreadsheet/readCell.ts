import { z } from 'zod'
import { dayOf } from '../dates'
import { isSyrup, syrupKg } from '../feeding'
import { eventFields, field, hiveFields, inspectionFields, YES_OR_NO_FIELDS } from '../records'
import { inAnyLanguage } from './anyLanguage'
import { isDate, isNumber, isWeight, type Column } from './columns'
import type { Settled } from './conventions'
import { unguardFormula } from './formulas'
import { splitAmount } from './numbers'
import { Fault, faultOf } from './problems'
import { readTime } from './times'
import { isMeasureOf, kilogramsOf, unitNamed, type SheetUnit } from './units'
import { meaningOf, wordsIn } from './words'

/** How one file spells its values. */
export interface Spelling {
  dates: Settled<string>
  numbers: Settled<number>
  unit: SheetUnit
  /** An x marks a yes, except on a record card that ticks its yeses. */
  xMeansNo: boolean
}

export type Value = string | number | boolean | string[]

const DASH_OR_QUERY = /^[-–—?]+$/
const NOT_RECORDED = inAnyLanguage(({ notRecorded }) => notRecorded.toLowerCase())
const HEALTHY = inAnyLanguage(({ healthy }) => healthy.toLowerCase())

const RULES: Partial<Record<Column, z.ZodType>> = {
  ...hiveFields.shape,
  ...inspectionFields.shape,
  ...eventFields.shape,
  apiary: field.name,
  hive: field.name,
  durationDays: z.int().min(1).max(1000),
}

function checked(column: Column, value: Value): Value | Fault {
  const issue = RULES[column]?.safeParse(value).error?.issues[0]
  return issue ? faultOf(column, issue) : value
}

function readNumber(column: Column, text: string, file: Spelling, feed?: Value): Value | Fault {
  const amount = file.numbers.read(text)
  const { word = '' } = splitAmount(text)
  if (amount === undefined || !isMeasureOf(column, word)) return new Fault(column, 'notNumber')
  if (!isWeight(column)) return checked(column, amount)

  const unit = unitNamed(word) ?? file.unit
  if (unit !== 'l') return checked(column, kilogramsOf(amount, unit))
  const syrup = String(feed)
  return isSyrup(syrup) ? checked(column, syrupKg(amount, syrup)) : new Fault(column, 'needsSyrup')
}

function readWord(column: Column, text: string): Value | Fault {
  const unknown = new Fault(column, 'unknownWord')
  if (column === 'healthSigns') {
    if (HEALTHY.includes(text.toLowerCase())) return []
    const words = text.split(/[,;/|+\n]/).filter((word) => word.trim())
    const signs = words.flatMap((word) => meaningOf(column, word) ?? [])
    return signs.length === words.length ? [...new Set(signs)] : unknown
  }
  const meaning = meaningOf(column, text)
  if (meaning === undefined) return column === 'type' ? 'other' : unknown
  return YES_OR_NO_FIELDS.includes(column) ? meaning === 'true' : meaning
}

function isText(column: Column): boolean {
  return !isNumber(column) && !isDate(column) && column !== 'time' && !wordsIn('en')[column]
}

/** Undefined for a cell that says nothing. `feed` is the row's, which litres are weighed by. */
export function readCell(
  column: Column,
  text: string,
  file: Spelling,
  feed?: Value,
): Value | Fault | undefined {
  if (text === '') return undefined
  if (isText(column) || (column === 'feedType' && !meaningOf(column, text))) {
    return checked(column, unguardFormula(text).normalize())
  }
  if (DASH_OR_QUERY.test(text) || NOT_RECORDED.includes(text.toLowerCase())) {
    return meaningOf(column, text)
  }
  if (isNumber(column)) return readNumber(column, text, file, feed)
  if (isDate(column)) {
    const when = file.dates.read(text)
    if (!when) return new Fault(column, 'notDate')
    return column === 'at' ? when : dayOf(when)
  }
  if (column === 'time') return readTime(text) ?? new Fault(column, 'notTime')
  return readWord(column, file.xMeansNo && /^x$/i.test(text) ? 'no' : text)
}
