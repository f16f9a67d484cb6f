import type { AnyFields } from '../records'
import { mergePhotos } from './photos'

/** A record's fields, with the time at which each was last written. */
export interface Version {
  fields: AnyFields
  updatedAt: string
  /** Holds only the fields that are older than `updatedAt`. */
  fieldTimes?: Record<string, string> | null
}

export interface Edit {
  fields: AnyFields
  updatedAt: string
}

/** The stamp of a record that two phones may both create, so that it undoes nobody's edit. */
export const BEFORE_ANY_EDIT = '1970-01-01T00:00:00.000Z'

/** What the app works out by itself is stamped in 1970, so that any keeper's edit wins over it. */
export function isStampOfTheApp(stamp: string): boolean {
  return stamp.startsWith('1970')
}

export function timeOf(version: Version, field: string): string {
  return version.fieldTimes?.[field] ?? version.updatedAt
}

/**
 * The later write wins, field by field. On a tie the edit wins, as the later arrival. A record that
 * a second phone creates again stays as it is.
 */
export function merge(current: Version, edit: Edit): Version {
  const updatedAt = edit.updatedAt > current.updatedAt ? edit.updatedAt : current.updatedAt
  const written = edit.updatedAt === BEFORE_ANY_EDIT ? {} : edit.fields
  const fields: AnyFields = {}
  const fieldTimes: Record<string, string> = {}

  for (const name of Object.keys(current.fields)) {
    const editWins = name in written && edit.updatedAt >= timeOf(current, name)
    const writtenAt = editWins ? edit.updatedAt : timeOf(current, name)
    fields[name] = editWins ? edit.fields[name] : current.fields[name]
    if (writtenAt < updatedAt) fieldTimes[name] = writtenAt
  }

  const hasLaterMarks = edit.updatedAt >= timeOf(current, 'points')
  return {
    fields: { ...fields, ...mergePhotos(current.fields, edit.fields, hasLaterMarks) },
    updatedAt,
    fieldTimes: Object.keys(fieldTimes).length > 0 ? fieldTimes : null,
  }
}
