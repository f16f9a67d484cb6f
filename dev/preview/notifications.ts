import type { Notifications, PlannedNotification } from '@/core/services'
import { showToast } from '@/core/ui'

const planned = new Map<string, PlannedNotification>()
let onTap: ((path: string) => void) | null = null

setInterval(() => {
  for (const { id, at, title, path } of planned.values()) {
    if (at > new Date()) continue
    planned.delete(id)
    showToast({ text: title, action: { label: 'Open', onPress: () => onTap?.(path) } })
  }
}, 1000)

/** Shows a reminder as a toast, while the preview is open. */
export const notifications: Notifications = {
  setUpChannel: async () => undefined,
  permission: async () => 'granted',
  askPermission: async () => undefined,
  openSettings: async () => undefined,
  scheduledIds: async () => [...planned.keys()],
  schedule: async (notification) => void planned.set(notification.id, notification),
  cancel: async (id) => void planned.delete(id),
  clear: async () => planned.clear(),
  onTap(listener) {
    onTap = listener
    return () => (onTap = null)
  },
}
