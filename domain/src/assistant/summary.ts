import { z } from 'zod'
import { field } from '../records'

export const MAX_SUMMARY_RECORDS = 5000
const MAX_DAILY_WEIGHTS = 20_000
export const SUMMARY_DAYS = 365

const dailyWeight = z.object({
  hiveId: field.id,
  at: field.instant,
  weightKg: z.number(),
  stepsKg: z.number().optional().describe('The running total of the sudden steps on its scale.'),
})

const suspectedSwarm = z.object({ hiveId: field.id, at: field.instant, kg: z.number() })

const leftOut = z.object({
  count: z.int().min(1),
  /** The day of the newest dated record that was dropped. */
  through: field.optional(field.day),
})

export const summary = z.object({
  // Each is checked on its own, so that one bad record cannot cost the answer.
  records: z
    .array(z.unknown())
    .describe(`Up to ${MAX_SUMMARY_RECORDS} of { type, id, updatedAt, fields }`),
  weights: field.list(dailyWeight, MAX_DAILY_WEIGHTS),
  suspectedSwarms: field.list(suspectedSwarm, MAX_SUMMARY_RECORDS).optional(),
  /** The mite limits depend on it, and coordinates are never sent. */
  southernApiaryIds: field.list(field.id, MAX_SUMMARY_RECORDS).optional(),
  leftOut: field.optional(leftOut),
})

export type DailyWeight = z.output<typeof dailyWeight>
export type LeftOut = z.output<typeof leftOut>
export type Summary = z.output<typeof summary>
