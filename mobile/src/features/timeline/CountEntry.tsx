import type { VarroaCount } from '@broodbook/domain/records'
import Bug from 'lucide-react-native/icons/bug'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { RecordCard, SEVERITY_STATUS } from '@/core/records'
import { useText } from './useText'

interface Props {
  count: Omit<VarroaCount, 'points'>
  underTreatment: boolean
  ofEarlierColony: boolean
}

export function CountEntry({ count, underTreatment, ofEarlierColony }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const rate = t('rate', {
    rate: format.number(count.perDay, { min: 1 }),
    severity: term(`severity.${count.severity}`).toLowerCase(),
  })
  return (
    <RecordCard
      record={{ type: 'varroaCount', id: count.id }}
      icon={Bug}
      title={term('record.varroaCount')}
      when={count.at}
      summary={t('drop', { mites: t('mites', { count: count.finalCount }), count: count.days })}
      chips={[
        { label: rate, status: SEVERITY_STATUS[count.severity] },
        ...(underTreatment ? [{ label: t('duringTreatment') }] : []),
        ...(ofEarlierColony ? [{ label: t('earlierColony') }] : []),
      ]}
    />
  )
}
