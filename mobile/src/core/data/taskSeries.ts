import type { Task } from '@broodbook/domain/records'
import { nextOccurrence, nextTaskId } from '@broodbook/domain/tasks'
import { count, eq, gt } from 'drizzle-orm'
import { findRecord, tasks, type Db, type Writer } from '@/core/journal'
import { usableId } from './usableId'

/** Not found by its derived id, since tasks restored from an archive have new ids. */
export async function repeatOf(db: Db, taskId: string): Promise<Task | null> {
  const [found] = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(eq(tasks.previousTaskId, taskId))
  return found ? findRecord(db, 'task', found.id) : null
}

export function nextUsableId(db: Db, taskId: string): Promise<string> {
  return usableId(db, 'task', nextTaskId(taskId), nextTaskId)
}

/**
 * Makes a task's next task follow from it, but for what the keeper has changed there. A completed
 * task that has none gets one under `newId`, unless the keeper has deleted the task with that id.
 */
export async function followTask(
  writer: Writer,
  taskId: string,
  { now = new Date(), newId = nextTaskId(taskId) } = {},
): Promise<void> {
  const task = await findRecord(writer.db, 'task', taskId)
  const next = task && nextOccurrence(task, new Date(task.doneAt ?? now))
  if (!next) return

  const { id, ...fields } = next
  const made = await repeatOf(writer.db, taskId)
  if (made?.doneAt === null) await writer.amend('task', made.id, fields)
  else if (!made && task.doneAt !== null) await writer.createOnce('task', newId, fields)
}

/** When a deleted next task comes back, the one that was made in its place lines up behind it. */
export async function lineUpRepeats(writer: Writer): Promise<void> {
  const { db } = writer
  const forks = await db
    .select({ taskId: tasks.previousTaskId })
    .from(tasks)
    .groupBy(tasks.previousTaskId)
    .having(gt(count(), 1))

  for (const { taskId } of forks) {
    if (taskId === null) continue
    let first = await findRecord(db, 'task', await nextUsableId(db, taskId))
    while (first) {
      const second = await findRecord(db, 'task', await nextUsableId(db, first.id))
      if (second?.previousTaskId === taskId) {
        await writer.amend('task', second.id, { previousTaskId: first.id })
        await followTask(writer, first.id)
      }
      first = second
    }
  }
}
