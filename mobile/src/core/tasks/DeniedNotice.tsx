import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useServices } from '@/core/services'
import { useSetting } from '@/core/session'
import { Notice, useAction } from '@/core/ui'
import { usePermission } from './usePermission'
import { useText } from './useText'

/** Shows only while the keeper wants reminders and the phone forbids them. */
export function DeniedNotice(): ReactNode {
  const t = useText()
  const { notifications } = useServices()
  const wanted = useSetting('notificationsOn')
  const isDenied = usePermission().data === 'denied'
  const openSettings = useAction(notifications.openSettings)
  if (!wanted || !isDenied) return null
  return (
    <Notice
      icon={BellOff}
      status="attention"
      message={t('reminder.denied')}
      action={{ label: t('reminder.openSettings'), onPress: () => openSettings.run() }}
    />
  )
}
