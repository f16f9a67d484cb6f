import type { ReactNode } from 'react'
import { MenuRow } from '@/core/ui'
import { openSync } from './openSync'
import { useStanding } from './useStanding'
import { useText } from './useText'

export function SyncRow(): ReactNode {
  const t = useText()
  const standing = useStanding()
  return (
    <MenuRow
      title={t('title')}
      detail={standing?.allIsWell ? standing.lastSynced : standing?.headline}
      icon={standing?.icon}
      tone={standing?.status}
      onPress={openSync}
    />
  )
}
