import { memoize } from 'es-toolkit/function/memoize'
import { z } from 'zod'
import { recordSchemas } from './descriptions'
import { fieldErrors, messageCode, type FieldErrors } from './fieldErrors'
import type { AnyFields, RecordType } from './recordTypes'

export type Validated = { ok: true; fields: AnyFields } | { ok: false; errors: FieldErrors }

/** Parts of the data model that come from the token, are worked out, or stay on one phone. */
const NEVER_SYNCED = new Set([
  'id',
  'ownerId',
  'updatedAt',
  'deletedAt',
  'lastInspectionAt',
  'notificationId',
])

/** The same checks, quick by the thousand. Each is compiled on first use, to spare the app's start. */
export const compiledSchema = memoize((type: RecordType): z.ZodType<AnyFields> =>
  z.compile(recordSchemas[type]),
)

function shapeOf(type: RecordType): Record<string, z.ZodType> {
  return recordSchemas[type].shape
}

/** Dropping a field that a newer app sent would lose it, so it is refused until we know it. */
function unknownField(type: RecordType, fields: AnyFields): Validated | null {
  const shape = shapeOf(type)
  const name = Object.keys(fields).find((f) => !Object.hasOwn(shape, f) && !NEVER_SYNCED.has(f))
  return name === undefined ? null : { ok: false, errors: { [name]: 'unknown_field' } }
}

/** Checks a new record, and fills in the optional fields that it left out. */
export function validateNew(type: RecordType, fields: AnyFields): Validated {
  const parsed = compiledSchema(type).safeParse(fields)
  if (!parsed.success) return { ok: false, errors: fieldErrors(parsed.error.issues) }
  return unknownField(type, fields) ?? { ok: true, fields: parsed.data }
}

/** Checks only the fields that an edit carries. */
export function validateEdit(type: RecordType, fields: AnyFields): Validated {
  const valid: AnyFields = {}
  const errors: FieldErrors = {}
  for (const [name, schema] of Object.entries(shapeOf(type))) {
    if (fields[name] === undefined) continue
    const parsed = schema.safeParse(fields[name])
    valid[name] = parsed.data
    for (const issue of parsed.error?.issues ?? []) errors[name] ??= messageCode(issue)
  }
  if (Object.keys(errors).length > 0) return { ok: false, errors }
  return unknownField(type, fields) ?? { ok: true, fields: valid }
}
