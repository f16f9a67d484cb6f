import { uniq } from 'es-toolkit/array/uniq'
import { fieldsOfKind } from './descriptions'
import { RECORD_TYPES, type AnyFields } from './recordTypes'

const PHOTO_FIELDS = uniq(RECORD_TYPES.flatMap((type) => fieldsOfKind(type, 'photo')))

/** Every photo that a record of any type refers to, in order. */
export function photoKeysOf(record: object): string[] {
  const keys = PHOTO_FIELDS.flatMap((name) => (record as AnyFields)[name])
  return keys.filter((key) => typeof key === 'string')
}
