import { isDeletion, type SyncedRecord, type SyncReply } from '@broodbook/domain/sync'
import { and, countDistinct, eq, isNull } from 'drizzle-orm'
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

/** Clears the sent changes from the outbox, but for those that failed. */
export async function settle(db: Db, sent: OutboxEntry[], reply: SyncReply): Promise<void> {
  if (sent.length === 0) return
  const markers = keyBy(reply.records.filter(isDeletion), ({ id }) => id)
  const refusals = new Map(reply.refused.map((refusal) => [sent[refusal.index], refusal]))

  for (const [entry, { code, fields }] of refusals) {
    if (!entry || wentWithDelete(entry, markers[entry.id])) continue
    await db.update(outbox).set({ refusal: { code, fields } }).where(eq(outbox.seq, entry.seq))
  }
  await db.delete(outbox).where(and(among(sent), isNull(outbox.refusal)))

  const accepted = sent.filter((entry) => !refusals.has(entry))
  await dropFailuresUnder(db, accepted.filter(isDeletion), reply.records)
}

/** A copy of what the server once had is no loss when the keeper deleted the record after it. */
function wentWithDelete(entry: OutboxEntry, marker: SyncedRecord | undefined): boolean {
  const isCopy = entry.resent === true || entry.before === null
  return isCopy && marker !== undefined && entry.updatedAt <= marker.updatedAt
}

/**
 * What the keeper wrote and then deleted on this phone needs no rescue. A record that the server
 * still holds, because its move was refused, shows again and so stays listed.
 */
async function dropFailuresUnder(
  db: Db,
  deletes: OutboxEntry[],
  pulled: SyncedRecord[],
): Promise<void> {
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

/** How many records still have a sent change in the outbox, once it is settled. */
export async function countFailed(db: Db, sent: OutboxEntry[]): Promise<number> {
  if (sent.length === 0) return 0
  const [row] = await db
    .select({ records: countDistinct(outbox.id) })
    .from(outbox)
    .where(among(sent))
  return row?.records ?? 0
}
