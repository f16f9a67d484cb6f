import { dayOf } from '@broodbook/domain/dates'
import {
  derivedId,
  type Fields,
  type Hive,
  type HiveEvent,
  type Task,
} from '@broodbook/domain/records'
import { lastPassOf, repeatTreatment } from '@broodbook/domain/treatments'
import { eq } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { events, InvalidFields, RecordGone, type Db, type Writer } from '@/core/journal'
import { widenToApiary } from './courses'
import { withCourseTasks } from './courseTasks'
import { readCourseTasks } from './events'
import { completeTask, reopenTask } from './taskChanges'
import { undoAct } from './undoAct'
import { usableId } from './usableId'

export type PassTask = Task & { courseId: string; pass: number }

/** What the keeper says of a pass. All else is as at each hive's last one. */
export type PassDetails = Pick<HiveEvent, 'at'> & Partial<Fields<'event'>>

export function isPassTask<T extends Task>(task: T): task is T & PassTask {
  return task.courseId !== null && task.pass !== null
}

/** Oldest first. */
export function readPasses(db: Db, courseId: string): Promise<HiveEvent[]> {
  return db.select().from(events).where(eq(events.courseId, courseId)).orderBy(events.at)
}

/** Records a pass on these hives as one act, and completes its task. Returns the act's id. */
export async function recordPass(
  writer: Writer,
  task: PassTask,
  treated: Pick<Hive, 'id' | 'apiaryId'>[],
  details: PassDetails,
): Promise<string> {
  const { courseId, pass } = task
  const { at } = details
  const given = await readPasses(writer.db, courseId)
  const earlier = given.filter((one) => (one.pass ?? 0) < pass)
  const earlierOf = groupBy(earlier, ({ hiveId }) => hiveId)
  const actId = derivedId(task.id)

  await withCourseTasks(writer, async () => {
    for (const { id: hiveId, apiaryId } of treated) {
      const last = lastPassOf(earlierOf[hiveId] ?? earlier)
      if (!last) throw new RecordGone()
      if (dayOf(at) < dayOf(last.at)) throw new InvalidFields({ at: 'before_last_pass' })
      if (!earlierOf[hiveId]) await widenToApiary(writer, courseId, apiaryId)

      const id = await usableId(writer.db, 'event', derivedId(courseId, pass, hiveId))
      const own = { kind: 'treatment', hiveId, at, courseId, pass, actId } as const
      await writer.createOnce('event', id, { ...repeatTreatment(last, dayOf(at)), ...own })
      // Written as an edit, so that it is merged even if another phone made the record first.
      await writer.overwrite('event', id, details)
    }
    await writer.update('task', task.id, { doneAt: at, doneActId: actId })
  })
  return actId
}

/** This task, and those for the later passes in its place. */
export async function readRestOfSeries(db: Db, task: PassTask): Promise<PassTask[]> {
  return (await readCourseTasks(db))
    .filter(isPassTask)
    .filter(({ courseId, pass }) => courseId === task.courseId && pass >= task.pass)
    .filter(({ hiveId, apiaryId }) => hiveId === task.hiveId && apiaryId === task.apiaryId)
}

/** Closes the tasks with no treatment. */
export function skipPasses(writer: Writer, skipped: Pick<Task, 'id'>[]): Promise<void> {
  return withCourseTasks(writer, async () => {
    for (const { id } of skipped) await completeTask(writer, id)
  })
}

/** Opens the tasks again, and deletes what was recorded for them. */
export function reopenPasses(
  writer: Writer,
  closed: Pick<Task, 'id' | 'doneActId'>[],
): Promise<void> {
  return withCourseTasks(writer, async () => {
    for (const { id, doneActId } of closed) {
      await (doneActId ? undoAct(writer, { actId: doneActId }) : reopenTask(writer, id))
    }
  })
}
