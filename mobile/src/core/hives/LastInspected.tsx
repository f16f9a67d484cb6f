import { upperFirst } from 'es-toolkit/string/upperFirst'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Text } from '@/core/ui'
import { useText } from './useText'

/** "Inspected 3 days ago", or for `short` just "3 days ago". */
export function LastInspected({ at, short }: { at: string | null; short?: boolean }): ReactNode {
  const t = useText()
  const format = useFormats()
  const when = at && format.daysAgo(at)
  const sentence = when ? t('inspected', { when }) : t('neverInspected')
  return (
    <Text kind="small" tone="inkSoft" aria-label={sentence}>
      {short && when ? upperFirst(when) : sentence}
    </Text>
  )
}
