import { isOneOf, type Details } from './details'
import type { Measure } from './measure'

const SUMS = ['total', 'howMany', 'average', 'trend', 'perApiary'] as const

/** A tally is of what happened at a place, whatever has become of the hives since. */
export function isTally(measure: Measure, { operation }: Details): boolean {
  if (measure.shape !== 'deed') return false
  return isOneOf(operation, SUMS) || (measure.isOfPlaces === true && operation !== 'without')
}
