import { z } from 'zod'
import { id, instant, LIMITS, list, optional, text } from './fields'
import { RECORD_TYPES } from './recordTypes'

export const MAX_MESSAGE_LENGTH = 100_000
export const MAX_CITATIONS = 5000

export const citation = z.object({ recordType: z.enum(RECORD_TYPES), recordId: id })

export type Citation = z.output<typeof citation>

export const chatMessageFields = z.object({
  role: z.enum(['user', 'assistant']),
  text: text(MAX_MESSAGE_LENGTH),
  citations: list(citation, MAX_CITATIONS),
  at: instant,
  /** What was looked up for an answer, and what was left out. */
  basis: optional(text(LIMITS.note)),
})
