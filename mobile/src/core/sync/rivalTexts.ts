import {
  holdsText,
  isDeletion,
  merge,
  textOf,
  textsLostBy,
  type FieldText,
  type SyncReply,
  type Version,
} from '@broodbook/domain/sync'
import { eq } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { sortBy } from 'es-toolkit/array/sortBy'
import { omit } from 'es-toolkit/object/omit'
import {
  asBefore,
  entriesFor,
  keepLostTexts,
  outbox,
  type Db,
  type OutboxEntry,
} from '@/core/journal'
import { replacedBy } from './toChange'

/**
 * Finds where a waiting edit and another phone have both written a text. The text that will lose is
 * listed for the keeper, and the edit is rewritten so that the server will take it.
 */
export async function settleRivalTexts(
  db: Db,
  sent: OutboxEntry[],
  reply: SyncReply,
): Promise<void> {
  const records = reply.records.filter((record) => !isDeletion(record))
  if (records.length === 0) return
  const ids = records.map(({ id }) => id)
  const queued = groupBy(await entriesFor(db, ids), ({ id }) => id)
  const sentFor = groupBy(sent, ({ id }) => id)
  const contested = new Set(
    reply.refused.filter(({ code }) => code === 'rival_text').map(({ id }) => id),
  )

  for (const record of records) {
    const entries = queued[record.id] ?? []
    // Only the server can tell whether a copy meets new work, or just the backup's older text.
    const waiting = entries.filter(
      ({ refusal, resent }) => !refusal && (!resent || contested.has(record.id)),
    )
    if (!waiting[0]) continue

    const lost = await rebase(db, record, waiting, reply.serverTime)
    const own = [...entries, ...(sentFor[record.id] ?? [])]
    await keepLostTexts(
      db,
      waiting[0],
      lost.filter((text) => !own.some((entry) => typesOver(entry, text))),
    )
  }
}

function typesOver({ resent, fields, before }: OutboxEntry, { field, text }: FieldText): boolean {
  return !resent && field in fields && textOf(before?.[field]) === text
}

/** Merges a record's waiting changes as the server will, and returns the texts that drop out. */
async function rebase(
  db: Db,
  record: Version,
  waiting: OutboxEntry[],
  serverTime: string,
): Promise<FieldText[]> {
  const lost: FieldText[] = []
  let current = record
  for (const entry of sortBy(waiting, [({ resent }) => !resent, 'updatedAt'])) {
    const updatedAt = entry.updatedAt < serverTime ? entry.updatedAt : serverTime
    const edit = { fields: entry.fields, updatedAt }
    const seen = replacedBy(entry)
    const texts = seen ? textsLostBy(entry.type, current, edit, seen) : []
    if (texts.length > 0) await rewrite(db, entry, current, texts)
    lost.push(...texts)
    current = merge(current, edit)
  }
  return lost.filter(({ field, text }) => !holdsText(current.fields[field], text))
}

/** The change gives up its own texts that lose, and now says that it has seen the other phone's. */
async function rewrite(
  db: Db,
  entry: OutboxEntry,
  current: Version,
  lost: FieldText[],
): Promise<void> {
  const own = lost.filter(({ field, text }) => textOf(entry.fields[field]) === text)
  const fields = omit(
    entry.fields,
    own.map(({ field }) => field),
  )
  const thisEntry = eq(outbox.seq, entry.seq)
  if (Object.keys(fields).length === 0) await db.delete(outbox).where(thisEntry)
  else
    await db
      .update(outbox)
      .set({ fields, ...asBefore(current) })
      .where(thisEntry)
}
