import { Platform } from 'react-native'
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
    setUpChannel: jest.fn(async () => undefined),
    permission: async () => notifications.state,
    askPermission: async () => void (notifications.state = notifications.answer),
    openSettings: jest.fn(async () => undefined),
    openAlarmSettings: Platform.OS === 'android' ? jest.fn(async () => undefined) : undefined,
    scheduledIds: async () => [...notifications.planned.keys()],
    schedule: async (planned) => void notifications.planned.set(planned.id, planned),
    cancel: async (id) => void notifications.planned.delete(id),
    clear: async () => notifications.planned.clear(),
    onTap(next) {
      listener = next
      unheard.splice(0).forEach((path) => next(path))
      return () => (listener = null)
    },
  }
  return notifications
}
