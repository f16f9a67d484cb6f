import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Text } from '@/core/ui'
import { useText } from './useText'

export function LastInspected({ at }: { at: string | null }): ReactNode {
  const t = useText()
  const format = useFormats()
  return (
    <Text kind="small" tone="inkSoft">
      {at ? t('inspected', { when: format.daysAgo(at) }) : t('neverInspected')}
    </Text>
  )
}
