import type { Language } from './languages'

export interface Digits {
  min?: number
  max?: number
  grouped?: boolean
}

// Building an Intl formatter is slow on a phone, and lists format a number in every row.
const formatters = new Map<string, Intl.NumberFormat>()

/** Rounds a half away from zero, and gives no minus zero. An iPhone would show 12.25 as 12.2. */
function rounded(value: number, decimals: number): number {
  // Fifteen digits drop the binary error, by which 1.005 × 100 is 100.49999999999999.
  const scaled = Number((Math.abs(value) * 10 ** decimals).toPrecision(15))
  const size = Math.round(scaled) / 10 ** decimals
  return value < 0 && size > 0 ? -size : size
}

export function formatNumber(value: number, language: Language, digits: Digits = {}): string {
  const { min = 0, max = Math.max(min, 1), grouped = true } = digits
  const key = `${language} ${min} ${max} ${grouped}`
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: min,
      maximumFractionDigits: max,
      useGrouping: grouped,
    })
  formatters.set(key, formatter)

  return formatter.format(rounded(value, max))
}
