import { describeFindings, warningsOf } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard } from '@/core/records'
import { usePreferences } from '@/core/session'
import { useText } from './useText'

interface Props {
  inspection: Inspection
  ofEarlierColony: boolean
}

export function InspectionEntry({ inspection, ofEarlierColony }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <RecordCard
      record={{ type: 'inspection', id: inspection.id }}
      icon={ClipboardCheck}
      title={term('record.inspection')}
      when={inspection.at}
      summary={describeFindings(inspection, usePreferences())}
      note={inspection.note}
      chips={[
        ...warningsOf(inspection, term).map((label) => ({ label, status: 'attention' }) as const),
        ...(ofEarlierColony ? [{ label: t('earlierColony') }] : []),
      ]}
    >
      <PhotoStrip photoKeys={inspection.photoKeys} />
    </RecordCard>
  )
}
