import type { Services } from '@/core/services'
import type { OpenSession } from '@/core/session'
import { renewReminders } from '@/features/reminders'

/** Syncs and renews the reminders, with or without screens. The system may cut it off anywhere. */
export async function workInBackground(
  services: Services,
  openSession: OpenSession,
): Promise<void> {
  const session = await openSession()
  const renew = (): Promise<void> =>
    renewReminders(services, session).catch((error: unknown) =>
      services.reportError('reminders', error),
    )
  try {
    // Also before the sync, since a day's photos can use up all the time that there is.
    await renew()
    await Promise.all([session.state.getState().account?.sync.run(), session.sendSignOuts()])
    await renew()
  } finally {
    await session.close()
  }
}
