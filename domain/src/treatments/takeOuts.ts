import { addDays } from 'date-fns/addDays'
import { setHours } from 'date-fns/setHours'
import { groupBy } from 'es-toolkit/array/groupBy'
import { keyBy } from 'es-toolkit/array/keyBy'
import { orderBy } from 'es-toolkit/array/orderBy'
import { daysBetween, startOf } from '../dates'
import { isLiving, sortByName } from '../hives'
import {
  LIMITS,
  taskFields,
  type Fields,
  type Hive,
  type HiveEvent,
  type NewFields,
  type Task,
} from '../records'

export const TASK_HOUR = 9

type TreatedHive = Pick<Hive, 'id' | 'name' | 'apiaryId'>

/** A hive's treatment that an open task is to take out. */
export interface Treated extends Pick<HiveEvent, 'id' | 'actId' | 'lastDayOn'> {
  taskId: string
  hive: TreatedHive & Pick<Hive, 'status'>
}

export interface TakeOut {
  /** Null for a task that has to be made. */
  taskId: string | null
  fields: Fields<'task'>
  treated: Treated[]
}

/** Never ends on half of an emoji, which could not be saved. */
export function shortened(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '')
}

/** The task is a hive's own, or else its apiary's, with the hives' names as its note. */
function placeOf(hives: TreatedHive[]): Pick<Task, 'hiveId' | 'apiaryId' | 'note'> {
  const { id = null, apiaryId = null } = hives[0] ?? {}
  if (hives.length <= 1) return { hiveId: id, apiaryId: null, note: '' }
  const names = sortByName(hives).map(({ name }) => name)
  return { hiveId: null, apiaryId, note: shortened(names.join(', '), LIMITS.note) }
}

/** For hives of one apiary. */
export function takeOutTask(
  hives: TreatedHive[],
  lastDay: string,
  title: string,
): NewFields<'task'> {
  return {
    ...placeOf(hives),
    title: shortened(title, LIMITS.line),
    dueAt: setHours(startOf(lastDay), TASK_HOUR).toISOString(),
    reminderOffsetMin: 0,
  }
}

/** A task with all that the keeper has made of it, and nothing that follows from its hives. */
function withoutPlace(task: Task, treated: Treated[] = []): Fields<'task'> {
  const names = placeOf(treated.map(({ hive }) => hive)).note
  const note = task.note.startsWith(names) ? task.note.slice(names.length).trim() : task.note
  return { ...taskFields.parse(task), hiveId: null, apiaryId: null, note }
}

/**
 * The tasks that treatments need once they or their hives have changed: one for each apiary and
 * last day. A hive that is gone has its own, which is hidden with it.
 */
export function regroupTakeOuts(tasks: Task[], before: Treated[], after: Treated[]): TakeOut[] {
  const wasFor = groupBy(before, ({ taskId }) => taskId)
  const bare = new Map(tasks.map((task) => [task.id, withoutPlace(task, wasFor[task.id])]))
  const earlier = keyBy(before, ({ id }) => id)

  const needs = after.flatMap((treated) => {
    const { id, actId, lastDayOn, taskId, hive } = treated
    const task = bare.get(taskId)
    if (!task || lastDayOn === null) return []
    const days = daysBetween(earlier[id]?.lastDayOn ?? lastDayOn, lastDayOn)
    const fields = { ...task, actId, dueAt: addDays(task.dueAt, days).toISOString() }
    return { treated, fields, placeId: isLiving(hive.status) ? hive.apiaryId : hive.id }
  })
  const groups = groupBy(needs, ({ fields, placeId }) => JSON.stringify([fields, placeId]))

  const unclaimed = new Set(bare.keys())
  return orderBy(Object.values(groups), ['length'], ['desc']).flatMap((group) => {
    if (!group[0]) return []
    const treated = group.map((need) => need.treated)
    const place = placeOf(treated.map(({ hive }) => hive))
    const note = shortened(`${place.note}\n${group[0].fields.note}`.trim(), LIMITS.note)
    const taskId = treated.find((one) => unclaimed.has(one.taskId))?.taskId ?? null
    if (taskId) unclaimed.delete(taskId)
    return { taskId, treated, fields: { ...group[0].fields, ...place, note } }
  })
}
