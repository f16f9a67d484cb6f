import type { Queen } from '@broodbook/domain/records'
import { compact } from 'es-toolkit/array/compact'
import type { ReactNode } from 'react'
import { QueenMark } from '@/core/hives'
import { useFormats, useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { MenuRow } from '@/core/ui'
import { useText } from './useText'

export function PastQueen({ queen }: { queen: Queen }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { endReason, movedToHiveId, startedOn, endedOn } = queen
  return (
    <MenuRow
      title={endReason ? term(`endReason.${endReason}`) : t(movedToHiveId ? 'movedAway' : 'ended')}
      detail={compact([startedOn, endedOn]).map(format.date).join(' – ')}
      end={<QueenMark queen={queen} />}
      onPress={() => openRecord({ type: 'queen', id: queen.id })}
    />
  )
}
