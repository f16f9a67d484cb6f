import type { MarkColor } from '../records'

const BY_LAST_DIGIT = ['blue', 'white', 'yellow', 'red', 'green'] as const

/** The international code: years ending in 1 or 6 are white, 2 or 7 yellow, and so on. */
export function markColorOf(year: number): MarkColor {
  return BY_LAST_DIGIT[year % 5] ?? 'none'
}
