import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactNode } from 'react'
import { useServices } from '@/core/services'
import { useSession, useSetting } from '@/core/session'
import { usePermission } from '@/core/tasks'
import { MenuRow, ToggleRow, useAction } from '@/core/ui'
import { useText } from './useText'

/** Rows for a `<Card flush>`. */
export function ReminderSettings(): ReactNode {
  const t = useText()
  const { openSettings, openAlarmSettings } = useServices().notifications
  const { settings } = useSession()
  const isOn = useSetting('notificationsOn')
  const isDenied = usePermission().data === 'denied'
  const leave = useAction((open: () => Promise<void>) => open())
  return (
    <>
      <ToggleRow
        icon={Bell}
        title={t('switch.title')}
        detail={t('switch.detail')}
        value={isOn}
        onChange={(notificationsOn) => settings.setState({ notificationsOn })}
      />
      {isOn && isDenied && (
        <MenuRow
          icon={BellOff}
          tone="attention"
          title={t('denied.title')}
          detail={t('denied.detail')}
          onPress={() => leave.run(openSettings)}
        />
      )}
      {isOn && !isDenied && openAlarmSettings && (
        <MenuRow
          icon={AlarmClock}
          title={t('exact.title')}
          detail={t('exact.detail')}
          onPress={() => leave.run(openAlarmSettings)}
        />
      )}
    </>
  )
}
