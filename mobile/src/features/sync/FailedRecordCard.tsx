import { understood } from '@broodbook/domain/sync'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import type { ReactNode } from 'react'
import { usePartialText } from '@/core/i18n'
import { Card, GAP_ICONS, IconLine, Notice } from '@/core/ui'
import type { FailedRecord } from './queries'
import { reasonFor } from './reasons'
import { Remedies } from './Remedies'
import { SavedRecord } from './SavedRecord'
import { useText } from './useText'

export function FailedRecordCard({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const partial = usePartialText()
  // A restored server may refuse the copy of a newer app's record. It waits for the update.
  if (failure.entries.some(({ resent }) => resent) && !understood(failure).isComplete) {
    return <Notice icon={GAP_ICONS.newer} status="attention" message={partial('locked')} />
  }
  return (
    <Card>
      <SavedRecord {...failure} />
      <IconLine icon={CloudAlert} tone="danger">
        {t(`reason.${reasonFor(failure)}`)}
      </IconLine>
      <Remedies failure={failure} />
    </Card>
  )
}
