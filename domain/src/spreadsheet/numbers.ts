import { readByMark } from '../units'
import type { Readings } from './conventions'

/** "48.2 kg" is the amount "48.2" with the word "kg", and "4/5" is "4" with "/5". */
export function splitAmount(text: string): { amount: string; word?: string } {
  const [, amount = text, word] = /^(.*\d)\s*([a-z]+\.?|\/5)$/.exec(text.toLowerCase()) ?? []
  return { amount, word }
}

export function numberReadings(text: string): Readings<number> {
  return readByMark(splitAmount(text).amount)
}
