import {
  inconsistencies,
  validateEdit,
  validateNew,
  type FieldErrors,
  type RecordType,
} from '../records'
import { merge, type Edit, type Version } from './merge'

export type Applied = { ok: true; version: Version } | { ok: false; errors: FieldErrors }

/**
 * Creates or edits a record. The phone and the server both go through here, so the phone saves
 * nothing that the server would call invalid.
 */
export function applyChange(type: RecordType, current: Version | undefined, edit: Edit): Applied {
  const validated = current ? validateEdit(type, edit.fields) : validateNew(type, edit.fields)
  if (!validated.ok) return validated

  const valid = { fields: validated.fields, updatedAt: edit.updatedAt }
  const version = current ? merge(current, valid) : valid
  const errors = inconsistencies(type, version.fields)
  return errors ? { ok: false, errors } : { ok: true, version }
}
