import type { FieldErrors } from '@broodbook/domain/records'

/** Thrown inside a write to undo it. A form shows each message code beside its field. */
export class InvalidFields extends Error {
  constructor(readonly fields: FieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fields)}`)
  }
}

export class RecordGone extends Error {}

/** SQLite's complaint may arrive wrapped in Drizzle's error. */
export function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false
  return /disk is full|no space left/i.test(error.message) || isStorageFull(error.cause)
}
