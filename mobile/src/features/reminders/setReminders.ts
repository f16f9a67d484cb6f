import { planReminders, remindAt } from '@broodbook/domain/tasks'
import { and, isNotNull } from 'drizzle-orm'
import { isOpenTask, readTasks, type PlacedTask } from '@/core/data'
import { tasks, type Db } from '@/core/journal'
import type { Notifications } from '@/core/services'
import { reconcile } from './reconcile'
import { notificationFor, type Words } from './wording'

export function readTasksToRemindOf(db: Db): Promise<PlacedTask[]> {
  return readTasks(db, and(isOpenTask, isNotNull(tasks.reminderOffsetMin)))
}

export function setReminders(
  phone: Notifications,
  openTasks: PlacedTask[],
  words: Words,
): Promise<void> {
  const now = new Date()
  const times = openTasks.flatMap((task) => remindAt(task) ?? [])
  return reconcile(phone, {
    channelName: words.t('channel'),
    coming: planReminders(openTasks, now).map((reminder) => notificationFor(reminder, words)),
    pastIds: times.filter((at) => new Date(at) <= now),
  })
}
