import type { FieldErrors } from '@broodbook/domain/records'

/** Thrown inside a write to undo it. A form shows each message code beside its field. */
export class InvalidFields extends Error {
  constructor(readonly fields: FieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fields)}`)
  }
}

export class RecordGone extends Error {}

/** As SQLite, Android and iOS word it. SQLite's complaint may arrive wrapped in Drizzle's error. */
export function isStorageFull(error: unknown): boolean {
  if (!error) return false
  const { message = '', cause }: Partial<Error> = error
  return (
    /disk is full|no space left|out of space|enough space/i.test(message) || isStorageFull(cause)
  )
}
