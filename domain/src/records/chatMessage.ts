import { z } from 'zod'
import type { Description } from './description'
import { ofKind } from './fieldKinds'
import { instant, LIMITS, link, list, optional, text } from './fields'
import { RECORD_TYPES } from './recordTypes'

export const MAX_MESSAGE_LENGTH = 100_000
export const MAX_CITATIONS = 5000

export const citation = z.object({ recordType: z.enum(RECORD_TYPES), recordId: link })

export type Citation = z.output<typeof citation>

export const chatMessageFields = z.object({
  role: z.enum(['user', 'assistant']),
  text: ofKind('note', text(MAX_MESSAGE_LENGTH)),
  citations: list(ofKind('citation', citation), MAX_CITATIONS),
  at: instant,
  /** What was looked up for an answer, and what was left out. */
  basis: optional(text(LIMITS.note)),
  /** How an answer's question was read, as JSON, so that an older app can hold a newer query. */
  reading: optional(ofKind(undefined, text(MAX_MESSAGE_LENGTH))),
})

export const chatMessageDescription = {
  schema: chatMessageFields,
  parents: {},
  dateField: 'at',
  mergeGroups: [],
  keptFromAssistant: [],
} satisfies Description<typeof chatMessageFields>
