import pLimit from 'p-limit'
import type { Notifications, PlannedNotification } from '@/core/services'

// All work takes turns, so that none begun before a sign-out can end after its clearing.
const inTurn = pLimit(1)

export interface Wanted {
  channelName: string
  coming: PlannedNotification[]
  /** Reminders whose time has passed. Android may be late with one, so they are left alone. */
  pastIds: string[]
}

/**
 * Sets each reminder again, even one that the phone lists: Android still lists those that a
 * force-stop has cleared, and makes an alarm exact only as it is set.
 */
export function reconcile(phone: Notifications, wanted: Wanted): Promise<void> {
  const kept = new Set([...wanted.pastIds, ...wanted.coming.map(({ id }) => id)])
  return inTurn(async () => {
    await phone.setUpChannel(wanted.channelName)
    for (const id of await phone.scheduledIds()) {
      if (!kept.has(id)) await phone.cancel(id)
    }
    for (const notification of wanted.coming) {
      // iOS throws for a time that has passed meanwhile.
      if (notification.at > new Date()) await phone.schedule(notification)
    }
  })
}

export function clearAll(phone: Notifications): Promise<void> {
  return inTurn(() => phone.clear())
}
