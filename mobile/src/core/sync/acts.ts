import { planRedating, planUndo, type Act, type RecordEdit } from '@broodbook/domain/acts'
import { journalOf } from '@broodbook/domain/archive'
import { dateOf, descriptionOf, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, type Refusal, type SyncReply } from '@broodbook/domain/sync'
import { uniq } from 'es-toolkit/array/uniq'
import { pick } from 'es-toolkit/object/pick'
import { pickBy } from 'es-toolkit/object/pickBy'
import { z } from 'zod'
import { readAct, readSetting } from '@/core/data'
import {
  isNewer,
  readLocal,
  readVersion,
  saveEdit,
  writeLocal,
  type Db,
  type OutboxEntry,
  type Writer,
} from '@/core/journal'

/** The acts that are looked at again after each page, until a pull is complete. */
const STILL_WATCHED = 'watched acts'
const actIds = z.array(z.string())

/** The act of a colony change or a queen, neither of which is ever deleted but by an undo. */
export function actEnteredAs(
  { type, id }: RecordRef,
  fields: AnyFields,
): { actId: string; only?: string } | null {
  const { actId, change } = fields
  if (typeof actId !== 'string' || (type !== 'queen' && !change)) return null
  return change === 'moved' ? { actId, only: id } : { actId }
}

/**
 * Keeps an act whole that one phone undid while another edited it, or undid the act before it. The
 * server settles the records one by one, and the hives and queens are then made to agree with the
 * entries that stand. Call it before a reply is stored, and what it returns afterwards.
 */
export async function watchActs(
  writer: Writer,
  sent: OutboxEntry[],
): Promise<(reply: SyncReply) => Promise<void>> {
  const mayBeGone = sent
    .filter((entry) => isDeletion(entry) && !entry.resent)
    .flatMap(actDeletedWith)
  // End queen makes no entry, so only an act that has one now can be seen to lose it.
  for (const actId of uniq(sent.flatMap(endHandedTo))) {
    if (await hasEntries(writer.db, actId)) mayBeGone.push(actId)
  }

  return async ({ refused, more }) => {
    const earlier = await readLocal(writer.db, STILL_WATCHED, actIds)
    const undoneElsewhere = await mendRefused(writer, sent, refused)
    const watched = uniq([...(earlier ?? []), ...undoneElsewhere, ...mayBeGone])
    for (const actId of watched) await finishUndo(writer, actId)
    if (watched.length > 0) await writeLocal(writer.db, STILL_WATCHED, more ? watched : null)
  }
}

/** The hive that a split made may hold the last of that split. */
function actDeletedWith(deletion: OutboxEntry): string[] {
  const fields = deletion.before ?? {}
  const isOfAct = deletion.type === 'hive' || actEnteredAs(deletion, fields)
  return isOfAct && typeof fields.actId === 'string' ? [fields.actId] : []
}

/** The later act that ends a queen, now that the one which ended her first is undone. */
function endHandedTo({ before, fields }: OutboxEntry): string[] {
  const { endActId } = fields
  const isAnother = Boolean(before?.endActId) && endActId !== before?.endActId
  return isAnother && typeof endActId === 'string' ? [endActId] : []
}

async function hasEntries(db: Db, actId: string): Promise<boolean> {
  const { made } = await readAct(db, { actId })
  return made.event.length > 0 || made.queen.length > 0
}

/** Returns the acts that turn out to have been undone. */
async function mendRefused(
  writer: Writer,
  sent: OutboxEntry[],
  refused: Refusal[],
): Promise<string[]> {
  const undone: string[] = []
  for (const { index, code } of refused) {
    const entry = sent[index]
    const act = entry?.before && !entry.resent && actEnteredAs(entry, entry.before)
    if (!act) continue
    if (code === 'changed_later') await takeUndoBack(writer, act.actId, entry, sent.slice(0, index))
    if (code !== 'deleted' || isDeletion(entry)) continue
    await finishUndo(writer, act.actId)
    await handOnToHive(writer, entry)
    undone.push(act.actId)
  }
  return undone
}

/** What a colony change says that its hive had until then. */
function formerValues({ formerStatus, formerName, fromApiaryId }: AnyFields): AnyFields {
  return { status: formerStatus, name: formerName, apiaryId: fromApiaryId }
}

/** This phone's undo left the hive's earlier values with a later change, which is undone too. */
async function handOnToHive(writer: Writer, { before, fields }: OutboxEntry): Promise<void> {
  const { db } = writer
  const id = String(before?.hiveId)
  const hive = await readVersion(db, { type: 'hive', id })
  if (!hive || (await isNewer(db, id))) return
  const putBack = formerValues(before ?? {})
  const { apiaryId, ...earlier } = pickBy(
    formerValues(fields),
    (value, name) => Boolean(value) && hive.fields[name] === putBack[name],
  )
  const isThere =
    typeof apiaryId === 'string' && (await readVersion(db, { type: 'apiary', id: apiaryId }))
  await writer.update('hive', id, { ...earlier, ...(isThere && { apiaryId }) })
}

async function readEffects(db: Db, actId: string): Promise<Act> {
  return { ...(await readAct(db, { actId })), made: journalOf(() => []) }
}

export async function applyEdits(writer: Writer, edits: RecordEdit[]): Promise<void> {
  for (const { type, record, fields } of edits) {
    if (!(await isNewer(writer.db, record.id))) await writer.update(type, record.id, fields)
  }
}

/** A phone that had not heard of an undo may have ended a queen, for an act that is no more. */
async function finishUndo(writer: Writer, actId: string): Promise<void> {
  if (await hasEntries(writer.db, actId)) return
  const effects = await readEffects(writer.db, actId)
  await applyEdits(writer, planUndo(effects, await readSetting(writer.db, effects)).edits)
}

/** Whether an edit put back something that the act, or one of its deleted entries, had changed. */
function undid(
  { type, id, before, fields }: OutboxEntry,
  actId: string,
  entries: AnyFields[],
): boolean {
  const { changesByActs = [] } = descriptionOf(type)
  return (
    changesByActs.some(
      ({ field }) => before?.[field] === actId && field in fields && fields[field] !== actId,
    ) ||
    entries
      .filter(({ hiveId }) => hiveId === id)
      .flatMap((entry) => Object.entries(formerValues(entry)))
      .some(([name, value]) => name in fields && fields[name] === value)
  )
}

/** The act stands until the keeper has seen what the other phone did, and undoes it again. */
async function takeUndoBack(
  writer: Writer,
  actId: string,
  deletion: OutboxEntry,
  earlier: OutboxEntry[],
): Promise<void> {
  const { db } = writer
  const deleted = deletion.before ?? {}
  const standing = await readVersion(db, deletion)
  if (!standing) return

  const date = { from: dateOf(deletion.type, deleted), to: dateOf(deletion.type, standing.fields) }
  const entries = [...earlier.filter(isDeletion), deletion]
    .map(({ before }) => before ?? {})
    .filter((entry) => entry.actId === actId && entry.hiveId === deleted.hiveId)
  for (const edit of earlier.filter((one) => undid(one, actId, entries))) {
    const { photoKeys, removedPhotoKeys, ...written } = edit.fields
    const names = Object.keys(written)
    const current = await readVersion(db, edit)
    const isAsUndone = names.every((name) => current?.fields[name] === written[name])
    if (!current || !edit.before || !isAsUndone || (await isNewer(db, edit.id))) continue

    // Stamped just after the undo, so that whatever a keeper has typed since then wins.
    const { type, id, before, updatedAt } = edit
    await saveEdit(db, { ...current, type, id }, pick(before, names), updatedAt)
    const redating = planRedating(await readEffects(db, actId), date, new Date())
    await applyEdits(
      writer,
      redating.filter(({ record }) => record.id === edit.id),
    )
  }
}
