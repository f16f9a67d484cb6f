import type { RecordRef } from '@broodbook/domain/records'
import type { Version } from '@broodbook/domain/sync'

/** A record as the server holds it, or the marker of a deleted one. */
export type Stored = RecordRef & Version

export function keyOf({ type, id }: RecordRef): string {
  return `${type} ${id}`
}

/** The records that one request reads and changes, each under its `keyOf`. */
export type Held = Map<string, Stored>
