import { field } from '@broodbook/domain/records'
import { z } from 'zod'
import { storedFields } from '@/core/storedFields'
import type { CountValues } from './countValues'

const figure = z.number().optional().catch(undefined)

const boardPhoto = z.object({
  key: field.id,
  marks: z.array(z.object({ x: z.number(), y: z.number(), confidence: figure })).catch([]),
  detected: figure,
  miteLength: figure,
})

const draftFields = z.object({
  hiveId: field.id,
  at: field.instant,
  days: z.number().nullable(),
  photos: z.array(boardPhoto),
  finalCount: z.number().nullable(),
  isProposal: z.boolean(),
  setRedFlag: z.boolean(),
  addTask: z.boolean(),
}) satisfies z.ZodType<CountValues>

export const countDraft = storedFields(draftFields)
