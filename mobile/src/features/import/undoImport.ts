import type { Member } from '@broodbook/domain/acts'
import type { Fill } from '@broodbook/domain/importing'
import { parentOf, type AnyFields } from '@broodbook/domain/records'
import { chunk } from 'es-toolkit/array/chunk'
import { orderBy } from 'es-toolkit/array/orderBy'
import { pickBy } from 'es-toolkit/object/pickBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { applyUndo, readAct, readUndo } from '@/core/data'
import { findRecord, type Journal, type Writer } from '@/core/journal'
import { RECORDS_PER_STEP, type ReportProgress } from './addRecords'
import { dropReceipt, readFills } from './receipts'

/** A field that the keeper has changed since stays as it is. */
async function unfill(writer: Writer, { type, id, fields, before }: Fill): Promise<void> {
  const record: AnyFields | null = await findRecord(writer.db, type, id)
  if (!record) return
  await writer.update(
    type,
    id,
    pickBy(before, (_value, name) => isEqual(record[name], fields[name])),
  )
}

/** An imported death or sale is an act, and may have ended a queen who was there before. */
async function bringQueensBack(writer: Writer, importId: string): Promise<void> {
  const { made } = await readAct(writer.db, { importId })
  for (const { actId, change } of orderBy(made.event, ['at'], ['desc'])) {
    if (!actId || !change) continue
    const { edits, ...undo } = await readUndo(writer.db, { actId })
    const ofQueens = edits.filter(({ type }) => type === 'queen')
    await applyUndo(writer, { ...undo, edits: ofQueens, removals: [], obstacle: null })
  }
}

/** Deleting a hive takes its records along, which is much quicker than deleting each. */
function withoutThoseOfRemovedHives(removals: Member[]): Member[] {
  const hiveIds = new Set(
    removals.flatMap(({ type, record }) => (type === 'hive' ? record.id : [])),
  )
  return removals.filter(({ type, record }) => !hiveIds.has(parentOf(type, record)?.id ?? ''))
}

/** A hive or an apiary that the import made stays if it has got other records since. */
export function undoImport(
  journal: Journal,
  importId: string,
  onProgress?: ReportProgress,
): Promise<void> {
  return journal.write(async (writer) => {
    const { removals, ...undo } = await readUndo(writer.db, { importId })
    await applyUndo(writer, { ...undo, removals: [] })
    await bringQueensBack(writer, importId)
    for (const fill of await readFills(writer.db, importId)) await unfill(writer, fill)

    const steps = chunk(withoutThoseOfRemovedHives(removals), RECORDS_PER_STEP)
    for (const [step, some] of steps.entries()) {
      await applyUndo(writer, { ...undo, edits: [], removals: some })
      await onProgress?.((step + 1) / steps.length)
    }
    for (const { type, record } of undo.kept)
      await writer.update(type, record.id, { importId: null })
    await dropReceipt(writer.db, importId)
  })
}
