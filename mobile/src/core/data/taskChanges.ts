import type { Fields, Task } from '@broodbook/domain/records'
import { nextOccurrence } from '@broodbook/domain/tasks'
import { eq } from 'drizzle-orm'
import { findRecord, RecordGone, tasks, type Db, type Writer } from '@/core/journal'

/** Not found by its derived id, since tasks restored from an archive have new ids. */
async function repeatOf(db: Db, taskId: string): Promise<Task | null> {
  const [found] = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(eq(tasks.previousTaskId, taskId))
  return found ? findRecord(db, 'task', found.id) : null
}

/** The next occurrence that an Undo left behind, and that `isOpenTask` hides. */
async function hiddenRepeatOf(db: Db, taskId: string): Promise<Task | null> {
  const task = await findRecord(db, 'task', taskId)
  const next = await repeatOf(db, taskId)
  const hidesIt = task?.doneAt === null || task?.repeat === 'none'
  return hidesIt && next?.doneAt === null ? next : null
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
  await writer.update('task', taskId, { doneAt })

  const next = nextOccurrence(task, now)
  if (!next) return
  const { id, ...fields } = next
  const made = await repeatOf(writer.db, taskId)
  if (!made) {
    await writer.createOnce('task', id, fields)
  } else if (made.doneAt === null && made.dueAt < doneAt) {
    await writer.update('task', made.id, { dueAt: next.dueAt })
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
  if (!hidden || !next) return
  await writer.edit('task', { ...(nextOccurrence(opened, now) ?? hidden), id: hidden.id }, next)
}

/** A hidden next occurrence goes too, or it would appear in the deleted task's place. */
export async function removeTask(writer: Writer, taskId: string): Promise<void> {
  const hidden = await hiddenRepeatOf(writer.db, taskId)
  await writer.remove('task', taskId)
  if (hidden) await removeTask(writer, hidden.id)
}
