import { companionsOf, type Act } from '@broodbook/domain/acts'
import { uniq } from 'es-toolkit/array/uniq'
import type { ReactNode } from 'react'
import { Notice } from '@/core/ui'
import { useEntryTitle } from './useEntryTitle'
import { useText } from './useText'

interface Props {
  act: Act | null
  record: { id: string; hiveId: string }
}

/** Names what else was done at a record's visit, which a new date moves too. */
export function VisitNotice({ act, record }: Props): ReactNode {
  const t = useText()
  const titleOf = useEntryTitle()
  const others = act ? companionsOf(act, record) : []
  return (
    others.length > 0 && (
      <Notice message={t('sameVisit', { parts: uniq(others.map(titleOf)).join(', ') })} />
    )
  )
}
