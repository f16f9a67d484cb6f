import { field } from '@broodbook/domain/records'
import { analyzeReply, keptPiece, photoBox } from '@broodbook/domain/varroaAnalysis'
import { z } from 'zod'
import { storedFields } from '@/core/storedFields'
import type { CountValues } from './countValues'

const figure = z.number().optional().catch(undefined)
const spots = z.array(z.object({ x: z.number(), y: z.number(), confidence: figure }))

const boardPhoto = z.object({
  key: field.id,
  marks: spots.catch([]),
  detected: figure,
  miteLength: figure,
  pieces: z.array(keptPiece).optional().catch(undefined),
  maybe: spots.optional().catch(undefined),
  doubt: analyzeReply.shape.doubt,
  refused: z.array(photoBox).optional().catch(undefined),
  isChecked: z.boolean().optional().catch(undefined),
})

const draftFields = z.object({
  hiveId: field.id,
  at: field.instant,
  days: z.number().nullable(),
  photos: z.array(boardPhoto),
  finalCount: z.number().nullable(),
  countedByEye: z.number().nullable(),
  isProposal: z.boolean(),
  setRedFlag: z.boolean(),
  addTask: z.boolean(),
}) satisfies z.ZodType<CountValues>

export const countDraft = storedFields(draftFields)
