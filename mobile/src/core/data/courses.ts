import type { Hive } from '@broodbook/domain/records'
import { tasksOfCourse, type CourseTitles } from '@broodbook/domain/treatments'
import { and, eq, isNotNull, isNull } from 'drizzle-orm'
import { groupBy } from 'es-toolkit/array/groupBy'
import { isEqual } from 'es-toolkit/predicate/isEqual'
import { apiaries, hives, tasks, type Db, type Writer } from '@/core/journal'
import { isOpenTask } from './openTasks'
import { readTasks } from './tasks'
import type { Work } from './work'

type Planned = ReturnType<typeof tasksOfCourse>

/**
 * Makes the tasks that follow from a new treatment of hives in one apiary, and returns its course's
 * id. Hives that are treated alike one by one, as on a round, share one course and its tasks.
 */
export async function startCourse(
  writer: Writer,
  treated: Pick<Hive, 'id' | 'apiaryId'>[],
  work: Work,
  titles: CourseTitles,
): Promise<string | null> {
  const planned = tasksOfCourse(work, titles)
  const [hive] = treated
  if (!hive || planned.length === 0) return null

  const begun = await findCourse(writer.db, hive.apiaryId, planned)
  if (begun) {
    await widenToApiary(writer, begun, hive.apiaryId)
    return begun
  }
  const courseId = writer.newId()
  const place = treated.length > 1 ? { apiaryId: hive.apiaryId } : { hiveId: hive.id }
  for (const task of planned) {
    // Each is an act of its own, since undoing one pass or one hive must leave it to the others.
    await writer.create('task', { ...task, ...place, courseId, actId: writer.newId() })
  }
  return courseId
}

/** A course in the apiary that has just these tasks. */
async function findCourse(db: Db, apiaryId: string, planned: Planned): Promise<string | null> {
  const open = await readTasks(
    db,
    and(eq(apiaries.id, apiaryId), isNotNull(tasks.courseId), isOpenTask),
  )
  const outline = (some: Planned): string[] => some.map(({ title, dueAt }) => `${dueAt} ${title}`)
  const courses = Object.entries(groupBy(open, ({ courseId }) => courseId ?? ''))
  return courses.find(([, ofCourse]) => isEqual(outline(ofCourse), outline(planned)))?.[0] ?? null
}

/** Makes the tasks of a course that was begun on one hive its apiary's, since others have joined. */
export async function widenToApiary(
  writer: Writer,
  courseId: string,
  apiaryId: string,
): Promise<void> {
  const own = and(eq(tasks.courseId, courseId), isNull(tasks.doneAt), eq(hives.apiaryId, apiaryId))
  for (const { id } of await readTasks(writer.db, own)) {
    await writer.update('task', id, { hiveId: null, apiaryId })
  }
}
