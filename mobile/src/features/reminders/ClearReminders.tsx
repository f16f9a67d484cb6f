import { useEffect } from 'react'
import { useServices } from '@/core/services'
import { clearAll } from './reconcile'

/** For while nobody is signed in, so that the next account sees nothing of the last. */
export function ClearReminders(): null {
  const { notifications } = useServices()
  useEffect(() => void clearAll(notifications), [notifications])
  return null
}
