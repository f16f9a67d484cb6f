import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useSession, useSetting } from '@/core/session'
import { useNow } from '@/core/time'
import { Notice } from '@/core/ui'
import { DeniedNotice } from './DeniedNotice'
import { useText } from './useText'

/** Says why a reminder at this instant would not come. */
export function ReminderWarning({ at }: { at: string }): ReactNode {
  const t = useText()
  const now = useNow()
  const { settings } = useSession()
  const wanted = useSetting('notificationsOn')
  if (at <= now.toISOString()) return <Notice icon={BellOff} message={t('reminder.past')} />
  if (wanted) return <DeniedNotice />
  return (
    <Notice
      icon={BellOff}
      message={t('reminder.off')}
      action={{
        label: t('reminder.switchOn'),
        onPress: () => settings.setState({ notificationsOn: true }),
      }}
    />
  )
}
