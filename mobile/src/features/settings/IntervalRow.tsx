import { DEFAULT_PREFERENCES, INSPECTION_INTERVAL } from '@broodbook/domain/accounts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { CountField } from '@/core/forms'
import { useAccount, usePreferences } from '@/core/session'
import { Text } from '@/core/ui'
import { SheetRow } from './SheetRow'
import { useText } from './useText'

const USUAL_DAYS = DEFAULT_PREFERENCES.inspectionIntervalDays

export function IntervalRow(): ReactNode {
  const t = useText()
  const count = usePreferences().inspectionIntervalDays
  const { changePreferences } = useAccount()
  return (
    <SheetRow
      icon={CalendarClock}
      title={t('interval.title')}
      detail={t('interval.detail', { count })}
    >
      <Text tone="inkSoft">{t('interval.explanation', { count })}</Text>
      <CountField
        {...INSPECTION_INTERVAL}
        label={t('interval.label')}
        hint={t('interval.hint', INSPECTION_INTERVAL)}
        value={count}
        onChange={(days) => changePreferences({ inspectionIntervalDays: days ?? USUAL_DAYS })}
      />
    </SheetRow>
  )
}
