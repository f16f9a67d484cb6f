import { DrizzleQueryError } from 'drizzle-orm'
import { z } from 'zod'
import { InvalidFields } from '@/core/journal'
import { safePhrasesIn } from './safePhrases'

const MAX_CAUSES = 4
const MAX_FRAMES = 8
const MAX_LINE = 300

const FRAME = /^ +at .+:\d+:\d+\)?$/gm

/** Anything can be thrown, and an error from a native module is not always an `Error`. */
const thrown = z.object({
  name: z.string().catch('Error'),
  message: z.string().catch(''),
  stack: z.string().catch(''),
  status: z.int().optional().catch(undefined),
  code: z.string().regex(/^\w+$/).optional().catch(undefined),
  cause: z.unknown().optional(),
})

function detailsOf(error: unknown, message: string): string[] {
  // The statement has a `?` for each value. The message lists the values too.
  if (error instanceof DrizzleQueryError) return [error.query]
  if (error instanceof InvalidFields) return [JSON.stringify(error.fields)]
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, code }) => `${path.join('.')} ${code}`)
  }
  return safePhrasesIn(message)
}

/** An error and its causes as lines of text, with nothing from the journal and no token. */
export function describeError(error: unknown, causesLeft = MAX_CAUSES): string[] {
  const parts = thrown.safeParse(error).data
  if (!parts) return [`A thrown ${typeof error}`]

  const { name, message, stack, status, code, cause } = parts
  const kind = error instanceof Error && name === 'Error' ? error.constructor.name : name
  const summary = [kind, status, code, ...detailsOf(error, message)].filter(Boolean).join(' · ')
  // A stack starts with the message, whose lines could look like frames.
  const frames = stack.replace(message, '').match(FRAME) ?? []
  return [
    ...[summary, ...frames.slice(0, MAX_FRAMES)].map((line) => line.slice(0, MAX_LINE)),
    ...(cause && causesLeft > 0 ? describeError(cause, causesLeft - 1) : []),
  ]
}
