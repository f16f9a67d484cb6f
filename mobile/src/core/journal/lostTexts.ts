import { fieldsOfKind, type RecordRef } from '@broodbook/domain/records'
import { holdsText, textOf, type FieldText } from '@broodbook/domain/sync'
import { eq } from 'drizzle-orm'
import { putRows, type Db } from './db'
import { RecordGone } from './errors'
import { readVersion } from './rows'
import { lostTexts } from './tables'
import type { Writer } from './writer'

export type LostText = typeof lostTexts.$inferSelect

export function keepLostTexts(db: Db, { type, id }: RecordRef, texts: FieldText[]): Promise<void> {
  const rows = texts.map((text) => ({ type, id, ...text }))
  return putRows(db, lostTexts, rows)
}

/** A note has room for two texts. A line, such as a name or a dose, holds one or the other. */
export function isOfNote({ type, field }: LostText): boolean {
  return fieldsOfKind(type, 'note').includes(field)
}

/** Adds a text to the end of its note, or puts it in the place of its line. */
export async function putTextBack(writer: Writer, lost: LostText): Promise<void> {
  const record = await readVersion(writer.db, lost)
  if (!record) throw new RecordGone()

  const kept = textOf(record.fields[lost.field])
  const text = isOfNote(lost) ? `${kept}\n${lost.text}`.trim() : lost.text
  if (!holdsText(kept, lost.text)) await writer.update(lost.type, lost.id, { [lost.field]: text })
  await discardText(writer, lost)
}

export async function discardText({ db }: Writer, { seq }: LostText): Promise<void> {
  await db.delete(lostTexts).where(eq(lostTexts.seq, seq))
}
