import type { HiveEvent } from '@broodbook/domain/records'
import { lastPassOf } from '@broodbook/domain/treatments'
import {
  isPassTask,
  readCourseTasks,
  readLivingHives,
  readPasses,
  readRestOfSeries,
  type CourseTask,
  type HiveSummary,
  type PassTask,
} from '@/core/data'
import { findRecord, type Db } from '@/core/journal'

export interface DuePass {
  task: PassTask & CourseTask
  /** The latest pass that its hives have had. */
  last: HiveEvent
  /** Its own hives, and their neighbours, which can join the series. */
  hives: HiveSummary[]
  /** This task and those of the later passes. */
  rest: PassTask[]
}

/** Null once the pass is recorded or skipped, or none of its hives is left. */
export async function readDuePass(db: Db, taskId: string): Promise<DuePass | null> {
  const task = (await readCourseTasks(db)).filter(isPassTask).find(({ id }) => id === taskId)
  if (!task) return null
  const given = await readPasses(db, task.courseId)
  const last = lastPassOf(given.filter(({ hiveId }) => task.hiveIds.includes(hiveId)))
  const hive = last && (await findRecord(db, 'hive', last.hiveId))
  if (!last || !hive) return null

  const ahead = given.filter(({ pass }) => (pass ?? 0) >= task.pass).map(({ hiveId }) => hiveId)
  const hives = (await readLivingHives(db, hive.apiaryId)).filter(({ id }) => !ahead.includes(id))
  return { task, last, hives, rest: await readRestOfSeries(db, task) }
}
