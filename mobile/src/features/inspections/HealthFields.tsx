import { HEALTH_SIGNS, type HealthSign } from '@broodbook/domain/records'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { DayField, optionsOf, TicksField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { Fold, Notice } from '@/core/ui'
import { useText } from './useText'

interface Props {
  signs: Binding<HealthSign[]>
  clearedOn: Binding<string | null>
}

export function HealthFields({ signs, clearedOn }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const suspectsFoulbrood = signs.value.includes('suspectedFoulbrood')
  return (
    <Fold icon={HeartPulse} title={t('health')} startOpen={signs.value.length > 0}>
      <TicksField
        label={t('healthSeen')}
        options={optionsOf(HEALTH_SIGNS, (sign) => term(`healthSign.${sign}`))}
        {...signs}
      />
      {suspectsFoulbrood && clearedOn.value !== null && (
        <DayField
          label={t('clearedOn')}
          notFuture
          {...clearedOn}
          onClear={() => clearedOn.onChange(null)}
        />
      )}
      {suspectsFoulbrood && clearedOn.value === null && (
        <Notice icon={TriangleAlert} status="danger" message={t('foulbrood')} />
      )}
    </Fold>
  )
}
