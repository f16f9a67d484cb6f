import { useEffect } from 'react'
import { useServices } from '@/core/services'
import { clearAll } from './reconcile'

/** For while nobody is signed in, so that the next account sees nothing of the last. */
export function ClearReminders(): null {
  const { notifications, reportError } = useServices()
  useEffect(() => {
    clearAll(notifications).catch((error: unknown) => reportError('reminders', error))
  }, [notifications, reportError])
  return null
}
