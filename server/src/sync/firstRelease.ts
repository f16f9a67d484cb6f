import { BEFORE_ANY_EDIT, type SyncedRecord, type SyncRequest } from '@broodbook/domain/sync'

/** What release 1.0 fills in itself where the keeper names no origin. */
const USUAL_ORIGINS: Record<string, string> = { hive: 'nucleus', queen: 'purchased' }

export function isFirstRelease(request: Pick<SyncRequest, 'sender' | 'canRestamp'>): boolean {
  return request.sender !== undefined && !request.canRestamp
}

/**
 * Release 1.0 would hide a hive or a queen of unknown origin, with all its records. It gets an
 * origin that it knows, which loses to the real one if it is ever sent back.
 */
export function forFirstRelease(record: SyncedRecord): SyncedRecord {
  const origin = USUAL_ORIGINS[record.type]
  if (!origin || record.fields.origin !== 'unknown') return record
  return {
    ...record,
    fields: { ...record.fields, origin },
    fieldTimes: { ...record.fieldTimes, origin: BEFORE_ANY_EDIT },
  }
}
