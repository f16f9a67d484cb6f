import { gt, max } from 'drizzle-orm'
import { pick } from 'es-toolkit/object/pick'
import { outbox, type OutboxEntry, type Writer } from '@/core/journal'

/** Runs some writes, and gives back the changes that they made. */
export async function changesMadeBy(
  { db }: Writer,
  work: () => Promise<void>,
): Promise<OutboxEntry[]> {
  const [last] = await db.select({ seq: max(outbox.seq) }).from(outbox)
  await work()
  return db
    .select()
    .from(outbox)
    .where(gt(outbox.seq, last?.seq ?? 0))
    .orderBy(outbox.seq)
}

/** Writes the opposite of each change, since the changes may have synced already. */
export async function undo(writer: Writer, changes: OutboxEntry[]): Promise<void> {
  for (const { type, id, fields, before } of [...changes].reverse()) {
    if (before) await writer.update(type, id, pick(before, Object.keys(fields)))
    else await writer.remove(type, id)
  }
}
