import { twinsOf } from '@broodbook/domain/acts'
import type { Hive, HiveEvent } from '@broodbook/domain/records'
import { takeOutTask, type CourseTitles } from '@broodbook/domain/treatments'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { Db, Writer } from '@/core/journal'
import { readAct, type ActWriter } from './acts'
import { startCourse } from './courses'
import { editInAct, type Scope } from './editAct'
import { eventFieldsOf, workOf, type Work } from './work'

export type WorkedHive = Pick<Hive, 'id' | 'name' | 'apiaryId'>

export type TaskTitles = CourseTitles & { takeOut: string }

export async function addWork(
  act: ActWriter,
  hives: WorkedHive[],
  work: Work,
  titles: TaskTitles,
): Promise<void> {
  const event = eventFieldsOf(work)
  const takeOutOn = work.takeOutTask ? work.lastDayOn : null
  for (const neighbours of Object.values(groupBy(hives, ({ apiaryId }) => apiaryId))) {
    const takeOutTaskId =
      takeOutOn && (await act.create('task', takeOutTask(neighbours, takeOutOn, titles.takeOut)))
    const recount = work.recountTask ? titles.recount : null
    const courseId = await startCourse(act, neighbours, work, { ...titles, recount })
    const links = { takeOutTaskId, courseId, pass: work.passes === null ? null : 1 }
    await act.createMany(
      'event',
      neighbours.map(({ id }) => ({ fields: { ...event, ...links, hiveId: id } })),
    )
  }
}

/** A weight is an estimate when it is typed once for many hives. */
async function isForMany(db: Db, harvest: HiveEvent, scope?: Scope): Promise<boolean> {
  const { actId } = harvest
  if (scope === 'one' || actId === null) return false
  return twinsOf(await readAct(db, { actId }), 'event', harvest).length > 0
}

export async function editWork(
  writer: Writer,
  opened: HiveEvent,
  work: Work,
  scope?: Scope,
): Promise<void> {
  // Both sides are converted alike, so that only what the keeper changed is saved.
  const untouched = { ...opened, ...eventFieldsOf(workOf(opened)) }
  // A last day that only follows the first is moved with the act.
  const lastDayOn = work.keepsLength ? opened.lastDayOn : work.lastDayOn
  const isEstimate =
    work.honeyKg === opened.honeyKg
      ? opened.isEstimate
      : (await isForMany(writer.db, opened, scope)) || null
  const fields = eventFieldsOf(work)
  // The merge weighs another syrup. Sent from here, the weight would bring the old volume along.
  const keepsVolume =
    work.volume !== null && work.volume === opened.volume && work.volumeUnit === opened.volumeUnit
  const { amountKg } = keepsVolume ? untouched : fields
  const form = { ...fields, lastDayOn, isEstimate, amountKg }
  return editInAct(writer, 'event', untouched, form, scope)
}
