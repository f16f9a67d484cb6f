import { parentOf } from '@broodbook/domain/records'
import { isDeletion, type SyncedRecord } from '@broodbook/domain/sync'
import { and, isNotNull, isNull } from 'drizzle-orm'
import {
  among,
  asBefore,
  dropFailure,
  hasTombstone,
  isOnlyHere,
  outbox,
  purgeRows,
  readFailures,
  readVersion,
  type Db,
  type Failure,
} from '@/core/journal'
import { REQUEST_REFUSED } from './giveUp'

/** Updates the list of failed changes with what a reply says about their records. */
export async function reviewFailures(db: Db, records: SyncedRecord[]): Promise<void> {
  const pulled = new Map(records.map((record) => [record.id, record]))
  for (const failure of await readFailures(db)) {
    const record = pulled.get(failure.id)
    if (record) await review(db, failure, record)
    // The server never had this record, so it will never tell the phone to remove the row.
    // The outbox still holds all of its fields.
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
  } else if (failure.kind === 'deletion') {
    await db.update(outbox).set(asBefore(record)).where(itsRefused)
  } else if (isOnlyHere(failure) && !(await hasTombstone(db, failure.id))) {
    // The server has the record after all, from a backup or from another phone.
    // So the changes that failed for want of it are sent again, as edits. A copy that the server
    // has not judged yet stays a copy.
    if (failure.refusal.code !== REQUEST_REFUSED || !failure.entries[0]?.resent) {
      await db
        .update(outbox)
        .set({ before: failure.fields })
        .where(and(itsRefused, isNull(outbox.before)))
    }
    await db.update(outbox).set({ refusal: null }).where(itsRefused)
  }
}

async function isOrphan(db: Db, { type, fields }: Failure): Promise<boolean> {
  const parent = parentOf(type, fields)
  return parent !== null && !(await readVersion(db, parent))
}
