import {
  isDeletion,
  isStampOfTheApp,
  type Refusal,
  type SyncedRecord,
  type SyncReply,
} from '@broodbook/domain/sync'
import { and, countDistinct, eq, isNotNull } from 'drizzle-orm'
import { keyBy } from 'es-toolkit/array/keyBy'
import {
  among,
  dependantsOf,
  outbox,
  readFailures,
  type Db,
  type OutboxEntry,
} from '@/core/journal'
import { giveUp, REQUEST_REFUSED } from './giveUp'

/** Clears the sent changes that the server took from the outbox, and marks those that it refused. */
export async function settle(db: Db, sent: OutboxEntry[], reply: SyncReply): Promise<void> {
  if (sent.length === 0) return
  const markers = keyBy(reply.records.filter(isDeletion), ({ id }) => id)
  const refusals = keyBy(reply.refused, ({ index }) => index)

  const finished: OutboxEntry[] = []
  for (const [index, entry] of sent.entries()) {
    const refusal = refusals[index]
    const marker = markers[entry.id]
    if (!refusal || (marker && isNoLoss(entry, marker))) finished.push(entry)
    // An edit that met a rival text goes on waiting, and `settleRivalTexts` deals with it.
    else if (refusal.code !== 'rival_text' || marker) await fail(db, entry, refusal, reply.cursor)
  }
  await db.delete(outbox).where(among(finished))
  await dropFailuresUnder(
    db,
    finished.filter((entry) => isDeletion(entry) && !entry.resent),
    reply.records,
  )
}

/**
 * Two kinds of change to a deleted record are not worth listing. One is a change that the app made
 * by itself. The other is the record's creation, which must have arrived before the delete.
 */
function isNoLoss(entry: OutboxEntry, marker: SyncedRecord): boolean {
  if (entry.resent) return false
  const isCreation = entry.before === null && entry.updatedAt <= marker.updatedAt
  return isCreation || isStampOfTheApp(entry.updatedAt)
}

async function fail(db: Db, entry: OutboxEntry, refusal: Refusal, cursor: string): Promise<void> {
  const { code, fields, unseen } = refusal
  // The card names what stopped a delete, so "Delete anyway" may take that much and no more.
  const seen = code === 'changed_later' ? cursor : entry.seen
  await db
    .update(outbox)
    .set({ refusal: { code, fields, unseen }, seen })
    .where(eq(outbox.seq, entry.seq))
}

/**
 * Drops the failed changes to records that the keeper went on to delete on this phone. It spares a
 * record that the server still holds, such as a task whose move into the deleted hive was refused.
 */
async function dropFailuresUnder(
  db: Db,
  deletes: OutboxEntry[],
  pulled: SyncedRecord[],
): Promise<void> {
  if (deletes.length === 0) return
  const stillHeld = new Set(pulled.filter((record) => !isDeletion(record)).map(({ id }) => id))
  const failures = (await readFailures(db)).filter(({ id }) => !stillHeld.has(id))
  for (const { type, id, seq } of deletes) {
    const earlier = failures.filter(({ entries }) => entries.every((entry) => entry.seq < seq))
    if (earlier.length === 0) continue
    const dependants = await dependantsOf(db, type, [id])
    const deleted = new Set([id, ...dependants.map((dependant) => dependant.id)])
    for (const failure of earlier) if (deleted.has(failure.id)) await giveUp(db, failure)
  }
}

export async function failAll(db: Db, sent: OutboxEntry[]): Promise<void> {
  const refusal = { code: REQUEST_REFUSED }
  await db.update(outbox).set({ refusal }).where(among(sent))
}

/** How many records have a sent change that failed, once the outbox is settled. */
export async function countFailed(db: Db, sent: OutboxEntry[]): Promise<number> {
  if (sent.length === 0) return 0
  const [row] = await db
    .select({ records: countDistinct(outbox.id) })
    .from(outbox)
    .where(and(among(sent), isNotNull(outbox.refusal)))
  return row?.records ?? 0
}
