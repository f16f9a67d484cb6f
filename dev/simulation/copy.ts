import { RECORD_TYPES, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import { recordTables, toVersion } from '@/core/journal'
import { dbOn } from '@/core/journal/db'
import type { SqlConnection } from '@/core/services'

export type Held = RecordRef & { fields: AnyFields }

/** A journal's records, by id. */
export type Copy = Map<string, Held>

/** Returns a function that reads every record, also inside an open transaction. */
export function copyReader(connection: SqlConnection): () => Promise<Copy> {
  const db = dbOn(connection)
  const queries = RECORD_TYPES.map((type) => ({
    type,
    query: db.select().from(recordTables[type]).prepare(),
  }))
  return async () => {
    const copy: Copy = new Map()
    for (const { type, query } of queries) {
      for (const { id, fields } of (await query.all()).map(toVersion)) {
        copy.set(id, { type, id, fields })
      }
    }
    return copy
  }
}
