import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import type { ReactNode } from 'react'
import { Card, IconLine } from '@/core/ui'
import type { FailedRecord } from './queries'
import { reasonFor } from './reasons'
import { Remedies } from './Remedies'
import { SavedRecord } from './SavedRecord'
import { useText } from './useText'

export function FailedRecordCard({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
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
