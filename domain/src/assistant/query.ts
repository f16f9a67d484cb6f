import { z } from 'zod'
import { details } from './details'
import { MEASURE_NAMES } from './measures'

/** What a question asks: a measure, an operation, which hives, and a period. */
export const query = details.extend({ measure: z.enum(MEASURE_NAMES) })

export type Query = z.output<typeof query>
