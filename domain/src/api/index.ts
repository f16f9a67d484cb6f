import { z } from 'zod'

/** The body of every reply that is not a success. */
export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
})

export type ErrorReply = z.output<typeof errorReply>

/** The body of a 202 or a 204. */
export const emptyReply = z.literal('')
