import type { RecordRef, RecordType } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { useJournalSnapshot } from '@/core/session'
import { TargetSheet } from '@/core/tasks'
import { Notice, Sheet } from '@/core/ui'
import { readDestinations } from './destinations'
import { useText } from './useText'

interface Props {
  /** The type of the parent to choose. */
  type: RecordType
  onChoose(parent: RecordRef): void
  onClose(): void
}

export function MoveSheet({ type, onChoose, onClose }: Props): ReactNode {
  const t = useText()
  const { data } = useJournalSnapshot([type], (db) => readDestinations(db, type))
  const title = t(type === 'apiary' ? 'moveToApiary' : 'moveToHive')
  if (!data) return null
  if (data.length === 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice message={t('nowhere')} />
      </Sheet>
    )
  }
  return (
    <TargetSheet
      title={title}
      targets={data}
      onChoose={({ id }) => onChoose({ type, id })}
      onClose={onClose}
    />
  )
}
