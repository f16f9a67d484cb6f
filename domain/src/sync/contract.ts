import { isPlainObject } from 'es-toolkit/predicate/isPlainObject'
import { z } from 'zod'
import { field, RECORD_TYPES, type AnyFields } from '../records'

export const MAX_CHANGES = 1000
export const MAX_SYNC_BYTES = 32 * 1024 * 1024

/** The record's own schema checks each field later. `z.record` would only copy them all. */
const anyFields = z.custom<AnyFields>(isPlainObject, 'invalid').meta({ type: 'object' })

/** A new record carries all its fields, an edit those that changed, a delete only `deletedAt`. */
export const change = z.object({
  type: z.enum(RECORD_TYPES),
  id: field.id,
  updatedAt: field.instant,
  fields: anyFields,
  /** For an edit, the texts that its keeper typed over. */
  replaces: anyFields.optional(),
  /** For a delete or a copy, the phone's cursor when it was made. Empty if it had pulled nothing. */
  seen: field.text(200).optional(),
  /** Not new work, but what the server once had, sent back after a restore. */
  resent: z.boolean().optional(),
})

export const syncRequest = z.object({
  cursor: field.optional(field.text(200)),
  // Each is checked on its own, so that one bad change cannot cost the batch.
  changes: z.array(z.unknown()).describe(`Up to ${MAX_CHANGES} of { type, id, updatedAt, fields }`),
  sender: field.id.optional().describe('The same on each request of one phone, to spot a repeat'),
  pageBytes: z.int().min(1).optional().describe('Asks for a smaller page, on a weak signal'),
  longPage: z.boolean().optional().describe('Asks for more records in a page, on a good signal'),
  fromStart: z.boolean().optional().describe('Check the cursor, but pull from the start'),
  canRestamp: z.boolean().optional().describe('Answer a time in the future with clockAhead'),
})

/** A whole record, or the marker of a deleted one. A newer server may send a type we don't know. */
export const syncedRecord = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: z.string(),
  fields: anyFields,
  /** When each field was last written, for those older than `updatedAt`. */
  fieldTimes: z.record(z.string(), z.string()).nullish(),
})

export const REFUSAL_CODES = [
  'invalid',
  'deleted',
  'missing_parent',
  'changed_later',
  'rival_text',
  'has_hives',
  'unknown_cursor',
  'over_quota',
] as const

export const refusal = z.object({
  type: z.string(),
  id: z.string(),
  code: z.string().describe(REFUSAL_CODES.join(', ')),
  fields: z.record(z.string(), z.string()).optional(),
  /** For a delete, the records that were added or changed beyond what its phone had seen. */
  unseen: z.array(z.object({ type: z.string(), id: z.string() })).optional(),
  /** The change's place in the request, since one request may change a record several times. */
  index: z.int(),
})

export const syncReply = z.object({
  records: z.array(syncedRecord),
  refused: z.array(refusal),
  cursor: z.string(),
  more: z.boolean(),
  serverTime: field.instant,
  /** The database never issued the request's cursor, as after a restore from a backup. */
  reset: z.boolean().optional(),
  /** No change was taken, because one is stamped in the future. */
  clockAhead: z.boolean().optional(),
  /** How far the cursor is through the account's changes, from 0 to 1. */
  progress: z.number().optional(),
})

export type Change = z.output<typeof change>
export type SyncedRecord = z.output<typeof syncedRecord>
export type RefusalCode = (typeof REFUSAL_CODES)[number]
export type Refusal = z.output<typeof refusal>
export type SyncReply = z.output<typeof syncReply>

export interface SyncRequest {
  cursor: string | null
  changes: Change[]
  sender?: string
  pageBytes?: number
  longPage?: boolean
  fromStart?: boolean
  canRestamp?: boolean
}

/** True of a change that deletes a record, and of the marker that it leaves. */
export function isDeletion({ fields }: Pick<Change, 'fields'>): boolean {
  return fields.deletedAt !== undefined && fields.deletedAt !== null
}
