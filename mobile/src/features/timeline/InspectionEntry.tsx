import { describeFindings } from '@broodbook/domain/inspections'
import type { Inspection } from '@broodbook/domain/records'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { PhotoStrip } from '@/core/photos'
import { RecordCard } from '@/core/records'
import { usePreferences } from '@/core/session'

export function InspectionEntry({ inspection }: { inspection: Inspection }): ReactNode {
  const term = useTerms()
  const { swarmSigns, healthSigns } = inspection
  const warnings = [
    ...(swarmSigns && swarmSigns !== 'none' ? [term(`swarmSigns.${swarmSigns}`)] : []),
    ...healthSigns.map((sign) => term(`healthSign.${sign}`)),
  ]
  return (
    <RecordCard
      record={{ type: 'inspection', id: inspection.id }}
      icon={ClipboardCheck}
      title={term('record.inspection')}
      when={inspection.at}
      summary={describeFindings(inspection, usePreferences())}
      note={inspection.note}
      chips={warnings.map((label) => ({ label, status: 'attention' }))}
    >
      <PhotoStrip photoKeys={inspection.photoKeys} />
    </RecordCard>
  )
}
