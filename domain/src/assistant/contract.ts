import { z } from 'zod'
import { preferences } from '../accounts'
import { citation, field } from '../records'
import { query } from './query'
import { summary } from './summary'

export const MAX_QUESTION_LENGTH = 1000
export const MAX_ASSISTANT_BYTES = 8 * 1024 * 1024
/** How long the server lets a model work on one question. */
export const MODEL_TIMEOUT_MS = 50_000

/** An older app knows fewer preferences, and no answer needs to know who the keeper is. */
export const askingPreferences = preferences
  .omit({ keeperName: true, keeperAddress: true, keeperNumber: true })
  .partial()

const chat = z.object({
  previous: field.optional(query).describe('The query of the answer before.'),
  hiveId: field.optional(field.id).describe('The hive that the keeper chose to ask about.'),
})

export const assistantRequest = z.object({
  question: field.requiredText(MAX_QUESTION_LENGTH),
  summary,
  timeZone: field.optional(field.text(100)).describe('Such as Europe/Berlin. UTC if unknown.'),
  preferences: field.optional(askingPreferences).describe('The account’s, for any left out.'),
  chat: field.optional(chat).describe('Sent by an app that acts on a reply’s `reading`.'),
})

export const reading = z.object({
  query: query.nullable(),
  offers: z.array(z.object({ label: z.string(), query })).describe('The nearest readings.'),
  next: z.enum(['answerOnPhone', 'chooseHive', 'showAll']).nullable(),
})

export const assistantReply = z.object({
  text: z.string(),
  citations: z.array(citation),
  basis: field.optional(z.string()).describe('What was looked up, and what was left out.'),
  reading: reading.optional(),
})

export type ChatContext = z.output<typeof chat>
export type Reading = z.output<typeof reading>
export type Offer = Reading['offers'][number]
export type AssistantRequest = z.output<typeof assistantRequest>
export type Answer = z.output<typeof assistantReply>
