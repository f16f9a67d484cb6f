import { z } from 'zod'
import { field, MAX_MITE_POINTS } from '../records'

export const MAX_PIECES = 4
export const MAX_PIECE_BYTES = 5 * 1024 * 1024

/** Why a count may be too low, the gravest reason first. */
export const DOUBTS = ['too_far', 'not_sure_board', 'unclear'] as const

const fraction = z.number().min(0).max(1)

export const analyzeRequest = z.object({
  photoKey: field.id,
  /** The caller tells the keeper of a `doubt`. */
  showsDoubt: z.boolean().optional(),
})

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
  /** Further spots that are not in the count, the likeliest first. */
  maybe: z.array(foundMite).optional(),
  /** A reason that a newer server adds is still a doubt. */
  doubt: z.enum(DOUBTS).optional().catch('unclear'),
  /** A mite's length as a fraction of the photo's width. Left out when there are no spots. */
  miteLength: fraction.optional(),
})

/** In the order they were sent. A piece that shows no board is null. */
export const piecesReply = z.object({ pieces: z.array(analyzeReply.nullable()).max(MAX_PIECES) })

export type AnalyzeRequest = z.output<typeof analyzeRequest>
export type FoundMite = z.output<typeof foundMite>
export type Analysis = z.output<typeof analyzeReply>
export type Doubt = (typeof DOUBTS)[number]
