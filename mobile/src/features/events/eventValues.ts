import { eventFields, field, hiveFields, LIMITS } from '@broodbook/domain/records'
import { z } from 'zod'
import { planChoiceSchema } from '@/core/data'
import { NEW_HIVE, type Details } from './colonyChanges'

const detailsSchema = eventFields.pick({ at: true, note: true, photoKeys: true })

/** A photo alone is a note too. */
export const noteSchema = detailsSchema.refine(
  ({ note, photoKeys }) => note.trim() !== '' || photoKeys.length > 0,
  { path: ['note'], message: 'required' },
)

export const endingSchema = detailsSchema.extend({ deathCause: eventFields.shape.deathCause })

export const restockSchema = detailsSchema.extend({ origin: hiveFields.shape.origin })

export const moveSchema = detailsSchema.extend(
  hiveFields.pick({ apiaryId: true, name: true }).shape,
)

export const mergeSchema = detailsSchema.extend({ otherHiveId: z.string(), queenGoes: z.boolean() })

export const splitSchema = mergeSchema
  .extend({
    apiaryId: field.id,
    name: field.text(LIMITS.name).trim(),
    otherQueenStays: z.boolean().nullable(),
    plan: planChoiceSchema,
    otherPlan: planChoiceSchema,
  })
  .refine(({ otherHiveId, name }) => otherHiveId !== NEW_HIVE || name !== '', {
    path: ['name'],
    message: 'required',
  })

/** A form's values, in which the named fields start empty. */
export type Unanswered<Values, Name extends keyof Values> = Omit<Values, Name> & {
  [N in Name]: Values[N] | null
}

export function emptyDetails(at = new Date().toISOString()): Details {
  return { at, note: '', photoKeys: [] }
}
