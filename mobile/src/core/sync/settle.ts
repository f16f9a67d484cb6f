import { BEFORE_ANY_EDIT, isDeletion, type SyncReply } from '@broodbook/domain/sync'
import { and, eq, inArray, isNull } from 'drizzle-orm'
import { outbox, type Db, type OutboxEntry } from '@/core/journal'

/** Clears the sent changes from the outbox, but for those that failed. Returns how many did. */
export async function settle(db: Db, sent: OutboxEntry[], reply: SyncReply): Promise<number> {
  const deletedHere = deletedByThisBatch(sent, reply)
  let failed = 0
  for (const { index, code, fields } of reply.refused) {
    const entry = sent[index]
    // Nobody's work is lost with a record that the app made by itself, or that this phone deleted.
    if (!entry || entry.updatedAt === BEFORE_ANY_EDIT || deletedHere.has(entry.id)) continue
    await db.update(outbox).set({ refusal: { code, fields } }).where(eq(outbox.seq, entry.seq))
    failed += 1
  }

  const seqs = sent.map(({ seq }) => seq)
  if (seqs.length > 0) {
    await db.delete(outbox).where(and(inArray(outbox.seq, seqs), isNull(outbox.refusal)))
  }
  return failed
}

/** The markers of a record and of its children all carry the `deletedAt` of the one delete. */
function deletedByThisBatch(sent: OutboxEntry[], reply: SyncReply): Set<string> {
  const times = new Set(sent.filter(isDeletion).map(({ fields }) => fields.deletedAt))
  const markers = reply.records.filter(({ fields }) => times.has(fields.deletedAt))
  return new Set(markers.map(({ id }) => id))
}
