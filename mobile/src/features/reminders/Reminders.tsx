import { planReminders } from '@broodbook/domain/tasks'
import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useFormats } from '@/core/i18n'
import { useServices } from '@/core/services'
import { useJournalQuery, useSetting } from '@/core/session'
import { usePermission } from '@/core/tasks'
import { useNow, useOnForeground } from '@/core/time'
import { showToast } from '@/core/ui'
import { routeOfPath } from './paths'
import { readTasksToRemindOf } from './queries'
import { clearAll } from './reconcile'
import { setReminders } from './setReminders'
import { useText } from './useText'

/** Keeps the phone's notifications in step with the tasks, whichever phone changed them. */
export function Reminders(): null {
  const t = useText()
  const format = useFormats()
  const now = useNow()
  const { notifications, reportError } = useServices()
  const isOn = useSetting('notificationsOn')
  const permission = usePermission()
  const openTasks = useJournalQuery(['tasksToRemindOf'], readTasksToRemindOf).data
  const plan = planReminders(openTasks ?? [], now)

  const warn = useEffectEvent((error: unknown) => {
    reportError('reminders', error)
    showToast({ text: t('failed'), failure: true })
  })

  const ask = useEffectEvent(async () => {
    await notifications.setUpChannel(t('channel'))
    await notifications.askPermission()
    await permission.refetch()
  })
  const mustAsk = isOn && plan.length > 0 && permission.data === 'unasked'
  useEffect(() => {
    if (mustAsk) ask().catch((error: unknown) => warn(error))
  }, [mustAsk])

  const update = useEffectEvent(async () => {
    if (!openTasks || !permission.data) return
    if (!isOn || permission.data !== 'granted') return clearAll(notifications)
    await setReminders(notifications, openTasks, { t, format })
  })
  // The permission is read anew on each return, and a reminder that has come makes room for one more.
  const soonest = plan[0]?.at
  useEffect(() => {
    update().catch((error: unknown) => warn(error))
  }, [openTasks, isOn, t, permission.dataUpdatedAt, soonest])

  useOnForeground(() => void permission.refetch())
  useEffect(
    () => notifications.onTap((path) => router.navigate(routeOfPath(path))),
    [notifications],
  )
  return null
}
