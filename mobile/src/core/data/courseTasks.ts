import { dayOf, daysBetween } from '@broodbook/domain/dates'
import { derivedId, taskFields, type Fields, type Task } from '@broodbook/domain/records'
import { plannedDay } from '@broodbook/domain/treatments'
import { addDays } from 'date-fns/addDays'
import { and, eq, inArray, isNull, notExists } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { uniq } from 'es-toolkit/array/uniq'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { events, findRecord, hives, tasks, type Db, type Writer } from '@/core/journal'
import { readCourseTasks, readTreatments, type CourseTask } from './events'
import { usableId } from './usableId'

/** A pass or a recount that one hive is waiting for. */
interface Step {
  task: CourseTask
  hiveId: string
  /** The day that follows from the hive's treatments. The keeper may have given the task another. */
  day: string
}

function keyOf({ task, hiveId }: Step): string {
  return `${task.courseId} ${task.pass} ${hiveId}`
}

function latestDay(steps: (Step | undefined)[]): string | undefined {
  return steps
    .flatMap((step) => step?.day ?? [])
    .sort()
    .at(-1)
}

async function readSteps(db: Db): Promise<Step[]> {
  const open = await readCourseTasks(db)
  const hiveIds = uniq(open.flatMap((task) => task.hiveIds))
  const given = await readTreatments(db, hiveIds, dayOf(new Date()))
  const courses = keyBy(given, ({ courseId, hiveId }) => `${courseId} ${hiveId}`)
  return open.flatMap((task) =>
    task.hiveIds.flatMap((hiveId) => {
      const course = courses[`${task.courseId} ${hiveId}`]
      return course ? { task, hiveId, day: plannedDay(task.pass, course) } : []
    }),
  )
}

/** Runs writes to treatments or hives, and makes the tasks for later passes and recounts follow. */
export async function withCourseTasks(writer: Writer, work: () => Promise<void>): Promise<void> {
  const before = await readSteps(writer.db)
  await work()
  if (before.length === 0) return
  await followMovedHives(writer, before)
  await followDates(writer, before, ({ pass }) => pass !== null)
  // A recount follows the last pass, which may just have moved.
  await followDates(writer, before, ({ pass }) => pass === null)
  await removeTasksOfUndoneCourses(writer, before)
}

/** One step for each task that a hive has left behind, with the apiary where that hive now stands. */
async function readMoved(db: Db, before: Step[]): Promise<(Step & { apiaryId: string })[]> {
  const places = await db.select({ id: hives.id, apiaryId: hives.apiaryId }).from(hives)
  const apiaryOf = new Map(places.map(({ id, apiaryId }) => [id, apiaryId]))
  const moved = before.flatMap((step) => {
    const apiaryId = apiaryOf.get(step.hiveId)
    const hasLeft = step.task.apiaryId && apiaryId && apiaryId !== step.task.apiaryId
    return hasLeft ? { ...step, apiaryId } : []
  })
  return uniqBy(moved, ({ task, apiaryId }) => `${task.id} ${apiaryId}`)
}

/** How many tasks an apiary has for the same pass or recount, done or not. */
async function countAlike(db: Db, { courseId, pass }: Task, apiaryId: string): Promise<number> {
  const there = await db
    .select({ pass: tasks.pass })
    .from(tasks)
    .where(and(eq(tasks.courseId, courseId ?? ''), eq(tasks.apiaryId, apiaryId)))
  return there.filter((one) => one.pass === pass).length
}

function copyFor(task: Task, apiaryId: string): Fields<'task'> {
  return { ...taskFields.parse(task), apiaryId }
}

function idOfCopy({ courseId, pass }: Task, apiaryId: string, alike: number): string {
  return derivedId(courseId, pass, apiaryId, alike)
}

/** A hive that leaves its apiary's task behind gets that task at the apiary where it now stands. */
async function followMovedHives(writer: Writer, before: Step[]): Promise<void> {
  const { db } = writer
  const moved = await readMoved(db, before)
  if (moved.length === 0) return

  const now = keyBy(await readSteps(db), keyOf)
  const wereShown = new Set(before.map(({ task }) => task.id))
  for (const step of moved) {
    const { task, apiaryId } = step
    const there = now[keyOf(step)]?.task
    if (!there) {
      const id = idOfCopy(task, apiaryId, await countAlike(db, task, apiaryId))
      await writer.createOnce('task', await usableId(db, 'task', id), copyFor(task, apiaryId))
    } else if (!wereShown.has(there.id))
      await writer.update('task', there.id, { dueAt: task.dueAt })
  }
}

/**
 * The same for a move by a phone that had not heard of the course. Call it before that move is
 * stored, and what it returns afterwards. A task that was done or deleted stays so.
 */
export async function watchCourses(writer: Writer): Promise<() => Promise<void>> {
  const { db } = writer
  const before = await readSteps(db)
  return async () => {
    for (const { apiaryId, ...step } of await readMoved(db, before)) {
      const task = await findRecord(db, 'task', step.task.id)
      if (task?.doneAt !== null || (await countAlike(db, task, apiaryId)) > 0) continue
      await writer.createOnce('task', idOfCopy(task, apiaryId, 0), copyFor(task, apiaryId))
    }
  }
}

/** A day that the keeper chose for a task stands until its treatments call for a new one. */
async function followDates(
  writer: Writer,
  before: Step[],
  isWanted: (task: CourseTask) => boolean,
): Promise<void> {
  const earlier = keyBy(before, keyOf)
  const wanted = (await readSteps(writer.db)).filter(({ task }) => isWanted(task))
  for (const steps of Object.values(groupBy(wanted, ({ task }) => task.id))) {
    const task = steps[0]?.task
    const day = latestDay(steps)
    const formerDay = latestDay(steps.map((step) => earlier[keyOf(step)]))
    if (!task || !day || !formerDay || day === formerDay) continue
    const dueAt = addDays(task.dueAt, daysBetween(dayOf(task.dueAt), day)).toISOString()
    await writer.update('task', task.id, { dueAt })
  }
}

async function removeTasksOfUndoneCourses(writer: Writer, before: Step[]): Promise<void> {
  const { db } = writer
  const courseIds = uniq(before.flatMap(({ task }) => task.courseId ?? []))
  const given = db.select({ id: events.id }).from(events).where(eq(events.courseId, tasks.courseId))
  const left = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(inArray(tasks.courseId, courseIds), isNull(tasks.doneAt), notExists(given)))
  for (const { id } of left) await writer.remove('task', id)
}
