import { applyPreferences } from '@broodbook/domain/accounts'
import { formatsFor, phrasebook } from '@broodbook/domain/language'
import type { Services } from '@/core/services'
import { phonePreferences, type Session } from '@/core/session'
import { PHRASES } from '@/locales'
import { readTasksToRemindOf } from './queries'
import { clearAll } from './reconcile'
import { setReminders } from './setReminders'

/** Does once, with no screen, what `Reminders` keeps doing in the open app. */
export async function renewReminders(
  { notifications, languageTags, hour12 }: Services,
  { state, settings }: Session,
): Promise<void> {
  const permission = await notifications.permission()
  const { account, login } = state.getState()
  // A keeper whom the server signed out unseen still relies on the reminders that are set.
  if (!account) return
  const { notificationsOn, preferences } = settings.getState()
  if (login.hold || !notificationsOn || permission !== 'granted') return clearAll(notifications)

  const openTasks = await account.journal.read(readTasksToRemindOf)
  // The keeper may have opened the app and signed out meanwhile.
  if (state.getState().account !== account) return

  const held = preferences[account.id]
  const chosen = held ? applyPreferences(held.synced, held.unsent) : phonePreferences(languageTags)
  await setReminders(notifications, openTasks, {
    t: phrasebook(PHRASES, 'reminders')[chosen.locale],
    format: formatsFor({ ...chosen, hour12 }),
  })
}
