import { z } from 'zod'
import { field, MAX_MITE_POINTS } from '../records'

const fraction = z.number().min(0).max(1)

export const analyzeRequest = z.object({ photoKey: field.id })

const foundMite = z.object({
  /** Fractions of the upright photo's width and height, from its top left corner. */
  x: fraction,
  y: fraction,
  /** Higher is surer. It orders the review, and is not a probability. */
  confidence: fraction.optional(),
})

export const analyzeReply = z.object({
  points: z.array(foundMite).max(MAX_MITE_POINTS),
  count: z.int().min(0),
  /** A mite's length as a fraction of the photo's width. Left out when none was found. */
  miteLength: fraction.optional(),
})

export type AnalyzeRequest = z.output<typeof analyzeRequest>
export type FoundMite = z.output<typeof foundMite>
export type Analysis = z.output<typeof analyzeReply>
