import { TASK_GROUPS, type DueLimits, type TaskGroup } from '@broodbook/domain/tasks'
import { and, count, desc, eq, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm'
import { isOpenTask, ofItsApiary, ofItsHive, readTasks, type PlacedTask } from '@/core/data'
import { apiaries, hives, tasks, type Db } from '@/core/journal'

export interface TaskPage {
  tasks: PlacedTask[]
  hasMore: boolean
}

export type GroupPage = TaskPage & { group: TaskGroup }

const LAST_DONE_FIRST = [desc(tasks.doneAt), desc(tasks.dueAt)]

async function readPage(
  db: Db,
  which: SQL | undefined,
  length: number,
  order?: SQL[],
): Promise<TaskPage> {
  const found = await readTasks(db, which, { order, limit: length + 1 })
  return { tasks: found.slice(0, length), hasMore: found.length > length }
}

/** The start of each group that has tasks, for one hive, one apiary or the whole journal. */
export async function readGroups(
  db: Db,
  { overdue, today }: DueLimits,
  lengths: Record<TaskGroup, number>,
  { hiveId, apiaryId }: { hiveId?: string; apiaryId?: string } = {},
): Promise<GroupPage[]> {
  const ofHive = hiveId ? eq(tasks.hiveId, hiveId) : undefined
  const ofApiary = apiaryId ? eq(apiaries.id, apiaryId) : undefined
  const inGroup = {
    overdue: and(isOpenTask, lt(tasks.dueAt, overdue)),
    today: and(isOpenTask, gte(tasks.dueAt, overdue), lt(tasks.dueAt, today)),
    upcoming: and(isOpenTask, gte(tasks.dueAt, today)),
    done: isNotNull(tasks.doneAt),
  }
  const pages: GroupPage[] = []
  for (const group of TASK_GROUPS) {
    const order = group === 'done' ? LAST_DONE_FIRST : undefined
    const page = await readPage(db, and(ofHive, ofApiary, inGroup[group]), lengths[group], order)
    if (page.tasks.length > 0) pages.push({ group, ...page })
  }
  return pages
}

/** Those of its hives too. */
export function readOpenTasksOfApiary(db: Db, apiaryId: string, length: number): Promise<TaskPage> {
  return readPage(db, and(eq(apiaries.id, apiaryId), isOpenTask), length)
}

export async function countDueBefore(db: Db, instant: string): Promise<number> {
  const [row] = await db
    .select({ due: count() })
    .from(tasks)
    .leftJoin(hives, ofItsHive)
    .innerJoin(apiaries, ofItsApiary)
    .where(and(isOpenTask, lt(tasks.dueAt, instant)))
  return row?.due ?? 0
}

export type NextTask = Pick<PlacedTask, 'title' | 'dueAt' | 'hiveName'> & { apiaryId: string }

/** The soonest open task of each apiary, counting those of its hives. */
export function readNextTasks(db: Db): Promise<NextTask[]> {
  // SQLite takes the other columns from the row that holds the minimum.
  const dueAt = sql<string>`min(${tasks.dueAt})`
  return db
    .select({ apiaryId: apiaries.id, title: tasks.title, hiveName: hives.name, dueAt })
    .from(tasks)
    .leftJoin(hives, ofItsHive)
    .innerJoin(apiaries, ofItsApiary)
    .where(isOpenTask)
    .groupBy(apiaries.id)
}
