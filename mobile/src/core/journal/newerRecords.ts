import type { RecordType } from '@broodbook/domain/records'
import { eq } from 'drizzle-orm'
import type { Db } from './db'
import { dependantsOf } from './dependants'
import { newerRecords } from './tables'

/** Thrown by a write that could destroy what only a newer app can read. */
export class NeedsUpdate extends Error {}

export async function isNewer(db: Db, id: string): Promise<boolean> {
  return (await db.$count(newerRecords, eq(newerRecords.id, id))) > 0
}

export async function checkEditable(db: Db, id: string): Promise<void> {
  if (await isNewer(db, id)) throw new NeedsUpdate()
}

/** A newer record may have a parent in any of its fields, so all that it names is spared. */
export async function checkDeletable(db: Db, type: RecordType, ids: string[]): Promise<void> {
  const newer = await db.select().from(newerRecords)
  if (newer.length === 0) return
  const spared = new Set(newer.flatMap((record) => [record.id, ...Object.values(record.fields)]))
  const family = [...ids, ...(await dependantsOf(db, type, ids)).map(({ id }) => id)]
  if (family.some((id) => spared.has(id))) throw new NeedsUpdate()
}
