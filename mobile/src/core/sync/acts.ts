import { planRedating, planUndo, type Act, type RecordEdit } from '@broodbook/domain/acts'
import { journalOf } from '@broodbook/domain/archive'
import { dateOf, descriptionOf, type AnyFields, type RecordRef } from '@broodbook/domain/records'
import { isDeletion, type Refusal } from '@broodbook/domain/sync'
import { pick } from 'es-toolkit/object/pick'
import { readAct, readSetting } from '@/core/data'
import { isNewer, readVersion, type Db, type OutboxEntry, type Writer } from '@/core/journal'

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
 * Keeps an act whole that one phone undid while another edited it. The server settles the act's own
 * records one by one. What the act did to hives and queens is then made to agree with them.
 */
export async function mendActs(
  writer: Writer,
  sent: OutboxEntry[],
  refused: Refusal[],
): Promise<void> {
  for (const { index, code } of refused) {
    const entry = sent[index]
    const act = entry?.before && !entry.resent && actEnteredAs(entry, entry.before)
    if (!act) continue
    if (code === 'changed_later') await takeUndoBack(writer, act.actId, entry, sent.slice(0, index))
    if (code === 'deleted' && !isDeletion(entry)) await finishUndo(writer, act.actId)
  }
}

async function readEffects(db: Db, actId: string): Promise<Act> {
  return { ...(await readAct(db, { actId })), made: journalOf(() => []) }
}

async function applyEdits(writer: Writer, edits: RecordEdit[]): Promise<void> {
  for (const { type, record, fields } of edits) {
    if (!(await isNewer(writer.db, record.id))) await writer.update(type, record.id, fields)
  }
}

/** This phone's new date may have ended a queen again, for an act that is no more. */
async function finishUndo(writer: Writer, actId: string): Promise<void> {
  const { made } = await readAct(writer.db, { actId })
  if (made.event.length > 0 || made.queen.length > 0) return
  const effects = await readEffects(writer.db, actId)
  await applyEdits(writer, planUndo(effects, await readSetting(writer.db, effects)).edits)
}

/** Whether an edit put back something that the act, or its deleted entry, had changed. */
function undid(
  { type, id, before, fields }: OutboxEntry,
  actId: string,
  deleted: AnyFields,
): boolean {
  const former = {
    status: deleted.formerStatus,
    name: deleted.formerName,
    apiaryId: deleted.fromApiaryId,
  }
  const { changesByActs = [] } = descriptionOf(type)
  return (
    changesByActs.some(
      ({ field }) => before?.[field] === actId && field in fields && fields[field] !== actId,
    ) ||
    (id === deleted.hiveId &&
      Object.entries(former).some(([name, value]) => fields[name] === value))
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
  for (const edit of earlier.filter((one) => undid(one, actId, deleted))) {
    const { photoKeys, removedPhotoKeys, ...written } = edit.fields
    const names = Object.keys(written)
    const current = await readVersion(db, edit)
    const isAsUndone = names.every((name) => current?.fields[name] === written[name])
    if (!edit.before || !isAsUndone || (await isNewer(db, edit.id))) continue

    await writer.update(edit.type, edit.id, pick(edit.before, names))
    const redating = planRedating(await readEffects(db, actId), date, new Date())
    await applyEdits(
      writer,
      redating.filter(({ record }) => record.id === edit.id),
    )
  }
}
