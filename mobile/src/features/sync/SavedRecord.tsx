import { photoKeysOf } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import type { Failure } from '@/core/journal'
import { RecordSummary } from './RecordSummary'
import { useDescription } from './useDescription'

interface Props extends Pick<Failure, 'type' | 'fields'> {
  place: string | null
}

export function SavedRecord({ type, fields, place }: Props): ReactNode {
  const description = useDescription({ type, fields })
  return <RecordSummary {...description} place={place} photos={photoKeysOf(fields).length} />
}
