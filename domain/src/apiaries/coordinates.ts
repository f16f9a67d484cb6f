import { parseDecimal } from '../units'

/** Reads degrees such as `52.09`, `-5,12` or `33.9° S`. Anything else is NaN. */
export function parseDegrees(typed: string): number {
  const [, digits = '', compass = ''] = /^(.*?)[\s°]*([NSEW]?)$/i.exec(typed.trim()) ?? []
  const degrees = parseDecimal(digits)
  return /[SW]/i.test(compass) ? -Math.abs(degrees) : degrees
}

/** A bare comma parts a pair only when the numbers have points: `52,09` is one number. */
const BETWEEN = /\s*;\s*|,?\s+(?=[-−+\d])|,(?=.*\.)/

/** Splits a pasted pair such as `52.09, 5.12` into its latitude and longitude. */
export function splitPair(typed: string): { lat: string; lon: string } | null {
  const parts = typed.replace(/[()]/g, '').trim().split(BETWEEN)
  const [lat, lon] = parts
  const isPair = parts.length === 2 && parts.every((part) => !Number.isNaN(parseDegrees(part)))
  return isPair && lat && lon ? { lat, lon } : null
}
