import { compiledSchema, inconsistencies, isRecordType, type AnyFields } from '../records'
import type { SyncedRecord } from './contract'

export interface Understanding {
  /** What this app can show. Null when the record breaks its rules, since it never guesses. */
  fields: AnyFields | null
  /** False when the record holds anything that only a newer app can read. */
  isComplete: boolean
}

export function understood(record: Pick<SyncedRecord, 'type' | 'fields'>): Understanding {
  const fields = validFields(record.type, record.fields)
  return { fields, isComplete: fields !== null && losesNothing(record.fields, fields) }
}

function validFields(type: string, given: AnyFields): AnyFields | null {
  if (!isRecordType(type)) return null
  const { data } = compiledSchema(type).safeParse(given)
  return data && !inconsistencies(type, data) ? data : null
}

/** A schema drops the keys it does not know, at any depth. That is no loss if they are empty. */
function losesNothing(given: unknown, read: unknown): boolean {
  if (given === null || given === undefined || given === '') return true
  if (typeof given !== 'object') return read !== undefined
  const parts: AnyFields = Object(given)
  const kept: AnyFields = Object(read)
  for (const key in parts) {
    if (parts[key] !== kept[key] && !losesNothing(parts[key], kept[key])) return false
  }
  return true
}
