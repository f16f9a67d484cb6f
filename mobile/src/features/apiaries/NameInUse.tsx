import { sameName } from '@broodbook/domain/hives'
import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { useJournalSnapshot } from '@/core/session'
import { Notice } from '@/core/ui'
import { useText } from './useText'

/** Two apiaries may share a name, but more often the keeper has forgotten the first. */
export function NameInUse({ name, ownId }: { name: string; ownId?: string }): ReactNode {
  const t = useText()
  const { data: apiaries } = useJournalSnapshot([], readApiaries)
  const namesake = apiaries?.find((other) => other.id !== ownId && sameName(other.name, name))
  return (
    namesake && <Notice status="attention" message={t('form.nameInUse', { name: namesake.name })} />
  )
}
