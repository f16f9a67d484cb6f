import { z } from 'zod'
import { LANGUAGES } from '../language'
import { LIMITS, text } from '../records/fields'
import { TEMPERATURE_UNITS, WEIGHT_UNITS, WIND_UNITS } from '../units'

export const INSPECTION_INTERVAL = { min: 7, max: 60 } as const

const mitesPerDay = z.number().min(0.1).max(1000)

/** The settings that follow an account from phone to phone. */
export const preferences = z.object({
  locale: z.enum(LANGUAGES),
  unitWeight: z.enum(WEIGHT_UNITS),
  unitTemp: z.enum(TEMPERATURE_UNITS),
  /** With US gallons come quarts. */
  unitVolume: z.enum(['L', 'gal']),
  unitWind: z.enum(WIND_UNITS),
  inspectionIntervalDays: z.int().min(INSPECTION_INTERVAL.min).max(INSPECTION_INTERVAL.max),
  varroaModerateFrom: mitesPerDay,
  varroaHighAbove: mitesPerDay,
  /** Whether mite counts are held against the month's limit. */
  miteLimits: z.boolean(),
  /** Whether the medicine register marks what EU law asks for and an entry lacks. */
  legalMarks: z.boolean(),
  /** These three are printed on the medicine register. */
  keeperName: text(LIMITS.line),
  keeperAddress: text(LIMITS.line),
  keeperNumber: text(LIMITS.name),
})

export type Preferences = z.output<typeof preferences>

export const DEFAULT_PREFERENCES: Preferences = {
  locale: 'en',
  unitWeight: 'kg',
  unitTemp: 'C',
  unitVolume: 'L',
  unitWind: 'km/h',
  inspectionIntervalDays: 14,
  varroaModerateFrom: 3,
  varroaHighAbove: 10,
  miteLimits: true,
  legalMarks: true,
  keeperName: '',
  keeperAddress: '',
  keeperNumber: '',
}

export function hasThresholdsInOrder(given: Partial<Preferences>): boolean {
  return (given.varroaModerateFrom ?? 0) <= (given.varroaHighAbove ?? Infinity)
}

/** Two phones can each move one threshold past the other. The later one takes the other along. */
export function applyPreferences(held: Preferences, changed: Partial<Preferences>): Preferences {
  const merged = { ...held, ...changed }
  if (hasThresholdsInOrder(merged)) return merged
  const latest = changed.varroaModerateFrom ?? merged.varroaHighAbove
  return { ...merged, varroaModerateFrom: latest, varroaHighAbove: latest }
}
