import { HEALTH_SIGNS, type HealthSign } from '@broodbook/domain/records'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { optionsOf, TicksField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { Fold, Notice } from '@/core/ui'
import { useText } from './useText'

export function HealthFields(signs: Binding<HealthSign[]>): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <Fold icon={HeartPulse} title={t('health')} startOpen={signs.value.length > 0}>
      <TicksField
        label={t('healthSeen')}
        options={optionsOf(HEALTH_SIGNS, (sign) => term(`healthSign.${sign}`))}
        {...signs}
      />
      {signs.value.includes('suspectedFoulbrood') && (
        <Notice icon={TriangleAlert} status="danger" message={t('foulbrood')} />
      )}
    </Fold>
  )
}
