import type { Task } from '@broodbook/domain/records'
import { and, asc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import { apiaries, hives, tasks, toRows, type Db } from '@/core/journal'
import { isOpenTask } from './openTasks'

export interface TaskPlace {
  /** Null for a task of a whole apiary. */
  hiveName: string | null
  apiaryName: string
}

export type PlacedTask = Task & TaskPlace

export const ofItsHive = eq(hives.id, tasks.hiveId)
export const ofItsApiary = eq(apiaries.id, sql`coalesce(${hives.apiaryId}, ${tasks.apiaryId})`)

/** One job for many hives reads H1, H2, H10. */
const SOONEST_FIRST = [
  asc(tasks.dueAt),
  asc(apiaries.name),
  sql`length(${hives.name})`,
  asc(hives.name),
  asc(tasks.id),
]

const NO_LIMIT = -1

export function placeName({ hiveName, apiaryName }: TaskPlace): string {
  return hiveName === null ? apiaryName : `${hiveName} · ${apiaryName}`
}

/** `which` is a condition on a task, its hive and its apiary. */
export async function readTasks(
  db: Db,
  which: SQL | undefined,
  { order = SOONEST_FIRST, limit = NO_LIMIT } = {},
): Promise<PlacedTask[]> {
  const fields = { ...getTableColumns(tasks), hiveName: hives.name, apiaryName: apiaries.name }
  const found = await db
    .select(fields)
    .from(tasks)
    .leftJoin(hives, ofItsHive)
    .innerJoin(apiaries, ofItsApiary)
    .where(which)
    .orderBy(...order)
    .limit(limit)
    .values()
  return toRows(fields, found)
}

/** Soonest first. */
export function readOpenTasksOfHive(db: Db, hiveId: string): Promise<PlacedTask[]> {
  return readTasks(db, and(eq(tasks.hiveId, hiveId), isOpenTask))
}
