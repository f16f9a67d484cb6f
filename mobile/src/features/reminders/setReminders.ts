import { planReminders, remindAt } from '@broodbook/domain/tasks'
import type { PlacedTask } from '@/core/data'
import type { Notifications } from '@/core/services'
import { reconcile } from './reconcile'
import { notificationFor, type Words } from './wording'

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
