import { dayOf, daysBetween } from '@broodbook/domain/dates'
import type { Formats } from '@broodbook/domain/language'
import type { Reminder } from '@broodbook/domain/tasks'
import { placeName, type PlacedTask } from '@/core/data'
import type { PlannedNotification } from '@/core/services'
import { ALL_TASKS, pathOfTask } from './paths'
import type { useText } from './useText'

const TASKS_NAMED = 3

export interface Words {
  t: ReturnType<typeof useText>
  format: Formats
}

interface Content {
  title: string
  lines: string[]
  path: string
}

export function notificationFor(reminder: Reminder<PlacedTask>, words: Words): PlannedNotification {
  const { at, tasks, isLastToFit } = reminder
  const [first, second] = tasks
  const { lines, ...content } =
    first && !second ? aboutOne(first, at, words) : aboutMany(tasks, words)
  if (isLastToFit) lines.push(words.t('lastToFit'))
  return { ...content, id: at, at: new Date(at), body: lines.join('\n') }
}

/** "Today" is the day on which the notification is read, not the day on which it is set. */
function aboutOne(task: PlacedTask, at: string, { t, format }: Words): Content {
  const daysAhead = daysBetween(dayOf(at), dayOf(task.dueAt))
  const when = (['today', 'tomorrow'] as const)[daysAhead] ?? 'later'
  const due = t(`due.${when}`, {
    day: format.dayAndMonth(task.dueAt),
    time: format.time(task.dueAt),
  })
  return {
    title: task.title,
    lines: [placeName(task), due],
    path: pathOfTask(task.id),
  }
}

function aboutMany(tasks: PlacedTask[], { t }: Words): Content {
  const lines = tasks.slice(0, TASKS_NAMED).map((task) => `${task.title} · ${placeName(task)}`)
  if (tasks.length > TASKS_NAMED) lines.push(t('others', { count: tasks.length - TASKS_NAMED }))
  return { title: t('many', { count: tasks.length }), lines, path: ALL_TASKS }
}
