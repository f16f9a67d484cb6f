import { pickBy } from 'es-toolkit/object/pickBy'
import { get } from 'react-hook-form'
import { z } from 'zod'
import { breaksOnlyALimit } from '@/core/storedFields'

/**
 * Reads a draft by its form's own schema, and leaves out only the fields that the form could not
 * show. A value that just breaks a limit stays, and so does one that is as blank as at the start.
 */
export function draftValues<Values extends object>(
  schema: z.ZodType,
  initial: Values,
): z.ZodType<Partial<Values>> {
  return z.looseObject({}).transform((stored) => {
    const values = { ...initial, ...stored }
    const unusable = (schema.safeParse(values).error?.issues ?? [])
      .filter((issue) => !breaksOnlyALimit(issue))
      .filter(({ path }) => get(values, path.join('.')) !== get(initial, path.join('.')))
      .map(({ path }) => path[0])
    const usable = pickBy(stored, (_value, name) => name in initial && !unusable.includes(name))
    return usable as Partial<Values>
  })
}
