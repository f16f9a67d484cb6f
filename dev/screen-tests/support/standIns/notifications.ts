import type { Notifications, Permission, PlannedNotification } from '@/core/services'

export interface TestNotifications extends Notifications {
  state: Permission
  /** What the keeper says when asked. */
  answer: Permission
  planned: Map<string, PlannedNotification>
  /** Taps a notification, now or before the app starts. */
  tap(path: string): void
}

export function testNotifications(): TestNotifications {
  let listener: ((path: string) => void) | null = null
  const unheard: string[] = []
  const notifications: TestNotifications = {
    state: 'unasked',
    answer: 'granted',
    planned: new Map(),
    tap: (path) => (listener ? listener(path) : void unheard.push(path)),
    permission: async () => notifications.state,
    askPermission: async () => (notifications.state = notifications.answer),
    scheduledIds: async () => [...notifications.planned.keys()],
    schedule: async (planned) => void notifications.planned.set(planned.id, planned),
    cancel: async (id) => void notifications.planned.delete(id),
    onTap(next) {
      listener = next
      unheard.splice(0).forEach((path) => next(path))
      return () => (listener = null)
    },
  }
  return notifications
}
