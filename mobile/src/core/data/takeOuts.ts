import { regroupTakeOuts, type Treated } from '@broodbook/domain/treatments'
import { and, eq, inArray, isNull } from 'drizzle-orm'
import { uniq } from 'es-toolkit/array/uniq'
import { xorBy } from 'es-toolkit/array/xorBy'
import { events, hives, tasks, type Db, type Writer } from '@/core/journal'
import { readRecordsWhere } from './acts'
import { withCourseTasks } from './courseTasks'
import { removeTask } from './taskChanges'

function readTreated(db: Db): Promise<Treated[]> {
  return db
    .select({
      id: events.id,
      actId: events.actId,
      lastDayOn: events.lastDayOn,
      taskId: tasks.id,
      hive: { id: hives.id, name: hives.name, apiaryId: hives.apiaryId, status: hives.status },
    })
    .from(tasks)
    .innerJoin(events, eq(events.takeOutTaskId, tasks.id))
    .innerJoin(hives, eq(hives.id, events.hiveId))
    .where(and(isNull(tasks.doneAt), isNull(tasks.restockActId)))
}

/** Runs writes to treatments or hives, and makes their open tasks follow, a course's among them. */
export async function withTakeOuts(writer: Writer, work: () => Promise<void>): Promise<void> {
  const before = await readTreated(writer.db)
  await withCourseTasks(writer, work)
  const after = await readTreated(writer.db)

  const changed = xorBy(before, after, (treated) => JSON.stringify(treated))
  if (changed.length === 0) return
  const actIds = new Set(changed.map(({ actId }) => actId))
  const taskIds = [...before, ...after]
    .filter(({ actId }) => actIds.has(actId))
    .map(({ taskId }) => taskId)
  const { task: open } = await readRecordsWhere(writer.db, (type) =>
    type === 'task' ? [inArray(tasks.id, uniq(taskIds))] : [],
  )
  const takeOuts = regroupTakeOuts(open, before, after)

  for (const { taskId, fields, treated } of takeOuts) {
    if (taskId) await writer.update('task', taskId, fields)
    const takeOutTaskId = taskId ?? (await writer.create('task', fields))
    const joining = treated.filter((one) => one.taskId !== takeOutTaskId)
    for (const { id } of joining) await writer.update('event', id, { takeOutTaskId })
  }
  const needed = new Set(takeOuts.map(({ taskId }) => taskId))
  for (const { id } of open) if (!needed.has(id)) await removeTask(writer, id)
}
