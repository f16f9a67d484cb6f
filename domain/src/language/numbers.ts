import type { Language } from './languages'

export interface Digits {
  min?: number
  max?: number
  grouped?: boolean
}

// Building an Intl formatter is slow on a phone, and lists format a number in every row.
const formatters = new Map<string, Intl.NumberFormat>()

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

  const roundsToZero = Number(value.toFixed(max)) === 0
  return formatter.format(roundsToZero ? 0 : value)
}
