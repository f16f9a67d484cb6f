import { DEFAULT_PREFERENCES, type Preferences } from '../accounts'
import {
  descriptionOf,
  inconsistencies,
  validateEdit,
  validateNew,
  type FieldErrors,
  type RecordType,
} from '../records'
import { merge, type Edit, type Version } from './merge'

export type Applied = { ok: true; version: Version } | { ok: false; errors: FieldErrors }

/**
 * Merges an edit, and works out again the values that follow from others. The server has the last
 * word on those, so only it needs the account's own preferences.
 */
export function mergeEdit(
  type: RecordType,
  current: Version,
  edit: Edit,
  preferences: Preferences = DEFAULT_PREFERENCES,
): Version {
  const description = descriptionOf(type)
  const merged = merge(current, edit)
  const fields = { ...merged.fields, ...description.addedUp?.(current.fields, edit.fields) }
  return { ...merged, fields: { ...fields, ...description.workedOut?.(fields, preferences) } }
}

/**
 * Creates or edits a record. The phone and the server both go through here, so the phone saves
 * nothing that the server would call invalid.
 */
export function applyChange(
  type: RecordType,
  current: Version | undefined,
  edit: Edit,
  preferences?: Preferences,
): Applied {
  const validated = current ? validateEdit(type, edit.fields) : validateNew(type, edit.fields)
  if (!validated.ok) return validated

  const valid = { fields: validated.fields, updatedAt: edit.updatedAt }
  const version = current ? mergeEdit(type, current, valid, preferences) : valid
  const errors = inconsistencies(type, version.fields)
  return errors ? { ok: false, errors } : { ok: true, version }
}
