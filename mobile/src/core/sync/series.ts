import type { Task } from '@broodbook/domain/records'
import { isDeletion, isStampOfTheApp, type SyncedRecord } from '@broodbook/domain/sync'
import { uniq } from 'es-toolkit/array/uniq'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { followTask, lineUpRepeats, repeatOf } from '@/core/data'
import { findRecord, getRows, outbox, type Db, type OutboxEntry, type Writer } from '@/core/journal'

/** The tasks whose next task a change has a hand in. */
function tasksShapedBy({ id, fields, before, updatedAt }: OutboxEntry): string[] {
  const { previousTaskId } = { ...before, ...fields }
  const madeAsRepeat = typeof previousTaskId === 'string' && isStampOfTheApp(updatedAt)
  return [...(before?.doneAt === null ? [id] : []), ...(madeAsRepeat ? [previousTaskId] : [])]
}

async function taskAndNext(db: Db, taskId: string): Promise<(Task | null)[]> {
  return [await findRecord(db, 'task', taskId), await repeatOf(db, taskId)]
}

/**
 * Call it before a reply is stored, and what it returns afterwards. Where this phone and another
 * both had a hand in a series, the next task is worked out again from the merged task before it.
 * The server cannot do that, since a due date depends on the keeper's time zone.
 */
export async function watchSeries(
  writer: Writer,
  records: SyncedRecord[],
): Promise<() => Promise<void>> {
  const { db } = writer
  const pulled = records.filter((record) => record.type === 'task' && !isDeletion(record))
  if (pulled.length === 0) return () => Promise.resolve()

  const named = new Set(pulled.flatMap(({ id, fields }) => [id, fields.previousTaskId]))
  const changes = await getRows(db, outbox, "where type = 'task'")
  const shown = new Map<string, unknown>()
  for (const id of uniq(changes.flatMap(tasksShapedBy))) {
    if (named.has(id)) shown.set(id, await taskAndNext(db, id))
  }

  return async () => {
    await lineUpRepeats(writer)
    for (const [id, before] of shown) {
      if (!isEqual(before, await taskAndNext(db, id))) await followTask(writer, id)
    }
  }
}
