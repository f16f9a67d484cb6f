import type { Fields, Task } from '@broodbook/domain/records'
import { changedFields, isStampOfTheApp, timeOf } from '@broodbook/domain/sync'
import { nextOccurrence } from '@broodbook/domain/tasks'
import { omitBy } from 'es-toolkit/object/omitBy'
import { findRecord, readVersion, RecordGone, type Db, type Writer } from '@/core/journal'
import { withCourseTasks } from './courseTasks'
import { followTask, nextUsableId, repeatOf } from './taskSeries'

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
  await followTask(writer, taskId, { newId: await nextUsableId(writer.db, taskId) })

  // A day that the keeper chose for the next task stands only while it is still to come.
  const next = nextOccurrence(task, now)
  const made = await repeatOf(writer.db, taskId)
  if (next && made?.doneAt === null && made.dueAt < doneAt) {
    await writer.update('task', made.id, { dueAt: next.dueAt })
  }
}

/** Leaves the next occurrence in place, since a deleted id could never be used again. */
export function reopenTask(writer: Writer, taskId: string): Promise<void> {
  return writer.update('task', taskId, { doneAt: null })
}

/** Saves what a form changed, and passes it on to the next occurrence of an open task. */
export async function editTask(
  writer: Writer,
  opened: Task,
  form: Partial<Fields<'task'>>,
  now = new Date(),
): Promise<void> {
  const edit = (): Promise<void> => writer.edit('task', opened, form)
  await (opened.pass ? withCourseTasks(writer, edit) : edit())
  if (opened.doneAt !== null) return
  await followTask(writer, opened.id, { now })

  const hidden = await hiddenRepeatOf(writer.db, opened.id)
  const version = hidden && (await readVersion(writer.db, { type: 'task', id: hidden.id }))
  const next = nextOccurrence({ ...opened, ...form }, now)
  if (!version || !next) return
  // `followTask` spares what the keeper once wrote in the next task, but this edit is newer.
  const changed = changedFields('task', nextOccurrence(opened, now) ?? version.fields, next)
  const spared = omitBy(changed, (_value, name) => isStampOfTheApp(timeOf(version, name)))
  await writer.update('task', hidden.id, spared)
}

/** A hidden next occurrence goes too, or it would appear in the deleted task's place. */
export async function removeTask(writer: Writer, taskId: string): Promise<void> {
  const hidden = await hiddenRepeatOf(writer.db, taskId)
  await writer.remove('task', taskId)
  if (hidden) await removeTask(writer, hidden.id)
}
