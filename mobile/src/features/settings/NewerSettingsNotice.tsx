import type { ReactNode } from 'react'
import { usePartialText } from '@/core/i18n'
import { useAccount, useSetting } from '@/core/session'
import { GAP_ICONS, Notice } from '@/core/ui'

export function NewerSettingsNotice(): ReactNode {
  const partial = usePartialText()
  const { id } = useAccount()
  const held = useSetting('preferences')[id]
  if (!held?.hasNewer) return null
  return <Notice status="attention" icon={GAP_ICONS.newer} message={partial('newerSetting')} />
}
