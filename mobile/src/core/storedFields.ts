import { z } from 'zod'

export function breaksOnlyALimit({ code }: z.core.$ZodIssue): boolean {
  return ['too_big', 'too_small', 'custom'].includes(code)
}

/**
 * Reads a stored object field by field, and leaves out only the fields that this app cannot use.
 * A value that just breaks a limit stays: a note that is too long is still the keeper's text.
 */
export function storedFields<Schema extends z.ZodObject>(
  schema: Schema,
): z.ZodType<Partial<z.output<Schema>>> {
  return z.looseObject({}).transform((stored) => {
    const kept: Record<string, unknown> = {}
    for (const [name, field] of Object.entries(schema.shape)) {
      if (!(name in stored)) continue
      const { data, error } = z.safeParse(field, stored[name])
      if (!error) kept[name] = data
      else if (error.issues.every(breaksOnlyALimit)) {
        kept[name] = stored[name]
      }
    }
    return kept as Partial<z.output<Schema>>
  })
}
