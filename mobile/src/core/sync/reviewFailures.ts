import { parentOf } from '@broodbook/domain/records'
import { isDeletion, type SyncedRecord } from '@broodbook/domain/sync'
import { and, isNotNull } from 'drizzle-orm'
import {
  among,
  dropFailure,
  isOnlyHere,
  outbox,
  purgeRows,
  readFailures,
  readVersion,
  type Db,
  type Failure,
} from '@/core/journal'

/** Keeps each failure true to what a reply has just said of its record, or of its parent. */
export async function reviewFailures(db: Db, records: SyncedRecord[]): Promise<void> {
  const pulled = new Map(records.map((record) => [record.id, record]))
  for (const failure of await readFailures(db)) {
    const record = pulled.get(failure.id)
    if (record) await review(db, failure, record)
    // The outbox has it whole, and no marker will ever come for its row.
    else if (failure.kind === 'creation' && (await isOrphan(db, failure))) {
      await purgeRows(db, failure.type, [failure.id])
    }
  }
}

async function review(db: Db, failure: Failure, record: SyncedRecord): Promise<void> {
  const itsRefused = and(among(failure.entries), isNotNull(outbox.refusal))
  if (isDeletion(record)) {
    const refusal = { code: 'deleted' }
    if (failure.kind === 'deletion') await dropFailure(db, failure)
    else await db.update(outbox).set({ refusal }).where(itsRefused)
  } else if (isOnlyHere(failure)) {
    // The server has it after all, from a backup or another phone, so these go again as edits.
    await db.update(outbox).set({ refusal: null, before: failure.fields }).where(itsRefused)
  }
}

async function isOrphan(db: Db, { type, fields }: Failure): Promise<boolean> {
  const parent = parentOf(type, fields)
  return parent !== null && !(await readVersion(db, parent))
}
