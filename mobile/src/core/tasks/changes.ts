import type { Fields, Task } from '@broodbook/domain/records'
import { nextOccurrence, nextTaskId } from '@broodbook/domain/tasks'
import { findRecord, RecordGone, type Db, type Writer } from '@/core/journal'

/** The next occurrence that an Undo left behind, which is hidden while this task is open. */
async function hiddenRepeatOf(db: Db, taskId: string): Promise<Task | null> {
  const task = await findRecord(db, 'task', taskId)
  const next = await findRecord(db, 'task', nextTaskId(taskId))
  return task?.doneAt === null && next?.doneAt === null ? next : null
}

/** Also makes the next occurrence of a task that repeats. */
export async function completeTask(
  writer: Writer,
  taskId: string,
  now = new Date(),
): Promise<void> {
  const task = await findRecord(writer.db, 'task', taskId)
  if (!task) throw new RecordGone()
  if (task.doneAt !== null) return

  const doneAt = now.toISOString()
  const hidden = await hiddenRepeatOf(writer.db, taskId)
  const next = nextOccurrence(task, now)
  await writer.update('task', taskId, { doneAt })
  if (next) {
    const { id, ...fields } = next
    await writer.createOnce('task', id, fields)
    if (hidden && hidden.dueAt < doneAt) await writer.update('task', id, { dueAt: next.dueAt })
  } else if (hidden) {
    await removeTask(writer, hidden.id)
  }
}

/** Leaves the next occurrence in place, since a deleted id could never be used again. */
export function reopenTask(writer: Writer, taskId: string): Promise<void> {
  return writer.update('task', taskId, { doneAt: null })
}

/** Saves what a form changed, and passes it on to a hidden next occurrence. */
export async function editTask(
  writer: Writer,
  opened: Task,
  form: Partial<Fields<'task'>>,
  now = new Date(),
): Promise<void> {
  await writer.edit('task', opened, form)
  const hidden = await hiddenRepeatOf(writer.db, opened.id)
  const next = nextOccurrence({ ...opened, ...form }, now)
  if (hidden && next) await writer.edit('task', nextOccurrence(opened, now) ?? hidden, next)
}

/** A hidden next occurrence goes too, or it would appear in the deleted task's place. */
export async function removeTask(writer: Writer, taskId: string): Promise<void> {
  const hidden = await hiddenRepeatOf(writer.db, taskId)
  await writer.remove('task', taskId)
  if (hidden) await removeTask(writer, hidden.id)
}
