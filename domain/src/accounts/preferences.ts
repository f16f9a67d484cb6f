import { z } from 'zod'
import { LANGUAGES } from '../language'
import { TEMPERATURE_UNITS, WEIGHT_UNITS } from '../units'

export const INSPECTION_INTERVAL = { min: 7, max: 60 } as const

const mitesPerDay = z.number().positive().max(1000)

/** The settings that follow an account from phone to phone. */
export const preferences = z.object({
  locale: z.enum(LANGUAGES),
  unitWeight: z.enum(WEIGHT_UNITS),
  unitTemp: z.enum(TEMPERATURE_UNITS),
  inspectionIntervalDays: z.int().min(INSPECTION_INTERVAL.min).max(INSPECTION_INTERVAL.max),
  varroaModerateFrom: mitesPerDay,
  varroaHighAbove: mitesPerDay,
})

export type Preferences = z.output<typeof preferences>

export const DEFAULT_PREFERENCES: Preferences = {
  locale: 'en',
  unitWeight: 'kg',
  unitTemp: 'C',
  inspectionIntervalDays: 14,
  varroaModerateFrom: 3,
  varroaHighAbove: 10,
}
