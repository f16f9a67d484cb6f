import { startOf } from '@broodbook/domain/dates'
import { LIMITS, type Hive, type HiveEvent, type NewFields } from '@broodbook/domain/records'
import { setHours } from 'date-fns/setHours'
import { groupBy } from 'es-toolkit/array/groupBy'
import type { Writer } from '@/core/journal'
import { eventFieldsOf, workOf, type Work } from './work'

export type WorkedHive = Pick<Hive, 'id' | 'name' | 'apiaryId'>

const TAKE_OUT_HOUR = 9

/** Never ends on half of an emoji, which could not be saved. */
function shortened(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '')
}

/** One task for each apiary, or for the hive itself where only one of them was treated. */
function takeOutTasks(hives: WorkedHive[], lastDay: string, title: string): NewFields<'task'>[] {
  const task = {
    title: shortened(title, LIMITS.line),
    dueAt: setHours(startOf(lastDay), TAKE_OUT_HOUR).toISOString(),
    reminderOffsetMin: 0,
  }
  return Object.entries(groupBy(hives, (hive) => hive.apiaryId)).map(([apiaryId, treated]) => {
    if (treated.length === 1) return { ...task, hiveId: treated[0]?.id }
    const names = treated.map(({ name }) => name).join(', ')
    return { ...task, apiaryId, note: shortened(names, LIMITS.note) }
  })
}

export async function addWork(
  writer: Writer,
  hives: WorkedHive[],
  work: Work,
  takeOutTitle: string,
): Promise<void> {
  const event = eventFieldsOf(work)
  await writer.createMany(
    'event',
    hives.map(({ id }) => ({ fields: { ...event, hiveId: id } })),
  )
  if (!work.takeOutTask || work.lastDayOn === null) return
  const tasks = takeOutTasks(hives, work.lastDayOn, takeOutTitle)
  await writer.createMany(
    'task',
    tasks.map((fields) => ({ fields })),
  )
}

export function editWork(writer: Writer, opened: HiveEvent, work: Work): Promise<void> {
  // Both sides are converted alike, so that only what the keeper changed is saved.
  const untouched = { ...opened, ...eventFieldsOf(workOf(opened)) }
  return writer.edit('event', untouched, eventFieldsOf(work))
}
