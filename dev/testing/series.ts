import { dayOf } from '@broodbook/domain/dates'
import type { Hive } from '@broodbook/domain/records'
import {
  addWork,
  emptyWork,
  isOpenTask,
  isPassTask,
  placeName,
  readTasks,
  recordPass,
  startAct,
  type PassDetails,
  type PassTask,
  type TaskTitles,
} from '@/core/data'
import type { Db, Writer } from '@/core/journal'
import { localTime } from './records'

export const TASK_TITLES: TaskTitles = {
  takeOut: 'Take out Strips',
  pass: (pass) => `Pass ${pass}`,
  recount: 'Recount',
}

/** Noon on a day of August 2026. */
export function inAugust(day: number): string {
  return localTime(`2026-08-${String(day).padStart(2, '0')}T12:00`)
}

/** Oxalic acid every 5 days from 1 August, 4 times, with 2 days' withdrawal and a recount. */
export async function startSeries(writer: Writer, hives: Hive[]): Promise<string> {
  const act = startAct(writer)
  const series = { startsSeries: true, passes: 4, passEveryDays: 5, recountTask: true }
  const first = { at: inAugust(1), product: 'Oxalic acid', withdrawalDays: 2 }
  await addWork(act, hives, { ...emptyWork('treatment'), ...first, ...series }, TASK_TITLES)
  return act.actId
}

export async function taskOfPass(db: Db, pass: number): Promise<PassTask> {
  const open = (await readTasks(db, isOpenTask)).filter(isPassTask)
  const task = open.find((one) => one.pass === pass)
  if (!task) throw new Error(`Pass ${pass} is not open`)
  return task
}

export async function givePass(
  writer: Writer,
  pass: number,
  hives: Hive[],
  details: PassDetails,
): Promise<string> {
  return recordPass(writer, await taskOfPass(writer.db, pass), hives, details)
}

/** Each as `08-06 Pass 2, North Field`. */
export async function readPlan(db: Db): Promise<string[]> {
  const open = await readTasks(db, isOpenTask)
  return open.map((task) => `${dayOf(task.dueAt).slice(5)} ${task.title}, ${placeName(task)}`)
}
