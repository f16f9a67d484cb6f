import { z } from 'zod'

/** What a field holds, where its type alone does not say. A list is of the kind of its items. */
export type FieldKind =
  | 'link'
  | 'group'
  | 'citation'
  | 'photo'
  | 'removedPhoto'
  | 'note'
  | 'line'
  | 'instant'
  | 'day'
  | 'weight'
  | 'frames'
  | 'days'
  | 'score'

const kinds = z.registry<{ kind: FieldKind | undefined }>()

/** A copy of the schema that is known to be of this kind. */
export function ofKind<T extends z.ZodType>(kind: FieldKind | undefined, schema: T): T {
  const copy = schema.clone()
  kinds.add<z.ZodType>(copy, { kind })
  return copy
}

export function kindOf(schema: z.core.$ZodType): FieldKind | undefined {
  return kinds.get(schema)?.kind
}
