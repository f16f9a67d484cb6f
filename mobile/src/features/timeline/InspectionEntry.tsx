import { describeBring, warningsOf, type Visit } from '@broodbook/domain/inspections'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard, useFindings } from '@/core/records'
import { useText } from './useText'

interface Props extends Visit {
  ofEarlierColony: boolean
}

export function InspectionEntry({ inspection, boxes, ofEarlierColony }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  const toBring = describeBring(inspection, term)
  return (
    <RecordCard
      record={{ type: 'inspection', id: inspection.id }}
      icon={ClipboardCheck}
      title={term('record.inspection')}
      when={inspection.at}
      cells={useFindings({ inspection, boxes })}
      note={inspection.note}
      chips={[
        ...warningsOf(inspection, term).map((label) => ({ label, status: 'attention' }) as const),
        ...(toBring ? [{ label: toBring }] : []),
        ...(ofEarlierColony ? [{ label: t('earlierColony') }] : []),
      ]}
    >
      <PhotoStrip photoKeys={inspection.photoKeys} />
    </RecordCard>
  )
}
