import { readByMark } from '../units'
import { plain } from './fold'
import type { Readings } from './table'

const FRACTIONS: Record<string, number> = {
  '¼': 0.25,
  '½': 0.5,
  '¾': 0.75,
  ' 1/4': 0.25,
  ' 1/2': 0.5,
  ' 3/4': 0.75,
}
const WITH_FRACTION = /^(\d*) ??([¼½¾]| 1\/[24]| 3\/4)$/
const FULL_WIDTH = /[！-～]/g

/** "48.2 kg" is the amount "48.2" with the word "kg", and "4/5" is "4" with "/5". */
export function splitAmount(written: string): { amount: string; word: string } {
  const text = written.replace(FULL_WIDTH, (sign) => sign.normalize('NFKC'))
  const [, amount = text, word = ''] = /^(.*[\d¼½¾])\s*([a-zÀ-ÿ]+|\/5|%)\.?$/i.exec(text) ?? []
  return { amount, word: plain(word) }
}

export function numberReadings(text: string): Readings<number> {
  const { amount } = splitAmount(text)
  const [, whole, fraction] = WITH_FRACTION.exec(amount) ?? []
  if (!fraction) return readByMark(amount)
  const value = Number(whole) + Number(FRACTIONS[fraction])
  return { point: value, comma: value }
}

export function looksLikeNumber(text: string): boolean {
  return Object.keys(numberReadings(text)).length > 0
}
