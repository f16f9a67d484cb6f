import { photoKeysOf } from '@broodbook/domain/records'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import type { ReactNode } from 'react'
import { Card, IconLine } from '@/core/ui'
import type { FailedRecord } from './queries'
import { reasonFor } from './reasons'
import { RecordSummary } from './RecordSummary'
import { Remedies } from './Remedies'
import { useDescription } from './useDescription'
import { useText } from './useText'

export function FailedRecordCard({ failure }: { failure: FailedRecord }): ReactNode {
  const t = useText()
  const description = useDescription(failure)
  const photos = photoKeysOf(failure.fields).length

  return (
    <Card>
      <RecordSummary {...description} place={failure.place} photos={photos} />
      <IconLine icon={CloudAlert} tone="danger">
        {t(`reason.${reasonFor(failure)}`)}
      </IconLine>
      <Remedies failure={failure} />
    </Card>
  )
}
