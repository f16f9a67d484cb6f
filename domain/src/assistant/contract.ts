import { z } from 'zod'
import { preferences } from '../accounts'
import { citation, field } from '../records'

export const MAX_QUESTION_LENGTH = 1000
export const MAX_SUMMARY_RECORDS = 5000
export const MAX_DAILY_WEIGHTS = 20_000
export const MAX_ASSISTANT_BYTES = 8 * 1024 * 1024
export const SUMMARY_DAYS = 365
/** How long the server lets a model work on one question. */
export const MODEL_TIMEOUT_MS = 50_000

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

const summary = z.object({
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

/** An older app knows fewer preferences, and no answer needs to know who the keeper is. */
export const askingPreferences = preferences
  .omit({ keeperName: true, keeperAddress: true, keeperNumber: true })
  .partial()

export const assistantRequest = z.object({
  question: field.requiredText(MAX_QUESTION_LENGTH),
  summary,
  timeZone: field.optional(field.text(100)).describe('Such as Europe/Berlin. UTC if unknown.'),
  preferences: field.optional(askingPreferences).describe('The account’s, for any left out.'),
})

export const assistantReply = z.object({
  text: z.string(),
  citations: z.array(citation),
  basis: field.optional(z.string()).describe('What was looked up, and what was left out.'),
})

export type DailyWeight = z.output<typeof dailyWeight>
export type LeftOut = z.output<typeof leftOut>
export type Summary = z.output<typeof summary>
export type AssistantRequest = z.output<typeof assistantRequest>
export type Answer = z.output<typeof assistantReply>
