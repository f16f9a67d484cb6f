import { toKg } from '../units'
import { isWeight, type Column } from './columns'
import { plain } from './fold'

export const SHEET_UNITS = ['kg', 'lb', 'g', '500 g', 'l'] as const

export type SheetUnit = (typeof SHEET_UNITS)[number]

// A livre is 500 g in France and a pound in Canada, so it is asked about.
const SPELLINGS: Record<SheetUnit, RegExp> = {
  kg: /^(kgs?|kilos?|kilogram(s|m|mes?|os?)?)$/,
  lb: /^(lbs?|pounds?|libras?)$/,
  g: /^(gr?|gram(s|m|mes?|os?)?)$/,
  '500 g': /^(pfund|pfd)$/,
  l: /^(l|ltr|liters?|litres?|litros?)$/,
}

export function unitNamed(text: string): SheetUnit | undefined {
  const word = plain(text).replace(/^(in|en) |\.$/g, '')
  return SHEET_UNITS.find((unit) => SPELLINGS[unit].test(word))
}

/** Whether a word beside a number, or in its header, is what the app measures that column in. */
export function isMeasureOf(column: Column, word: string): boolean {
  if (word === '') return true
  if (isWeight(column)) return unitNamed(word) !== undefined
  if (column.endsWith('Days')) return /^(d|days?|tage?|jours?|dias?)$/.test(word)
  if (column.startsWith('frames'))
    return /^(#|0\D+[36]0|frames?|waben?|cadres?|cuadros?)$/.test(word)
  // "1 = calm, 5 = fierce" runs against the app's scale, so one in words is left to the keeper.
  return /^(1(\W+| (to|bis|a|al) )5|\/5)$/.test(word)
}

export function kilogramsOf(amount: number, unit: Exclude<SheetUnit, 'l'>): number {
  if (unit === 'g') return amount / 1000
  return unit === '500 g' ? amount / 2 : toKg(amount, unit)
}
