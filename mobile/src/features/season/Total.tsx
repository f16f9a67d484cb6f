import type { Both, Season } from '@broodbook/domain/season'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useToday } from '@/core/time'
import { Column, Text } from '@/core/ui'
import { useText } from './useText'

interface Props {
  amounts: Both<{ kg: number }[]>
  seasons: Both<Season>
}

export function Total({ amounts, seasons }: Props): ReactNode {
  const t = useText()
  const format = useFormats()
  const today = useToday()
  const now = sumBy(amounts.now, ({ kg }) => kg)
  const before = sumBy(amounts.before, ({ kg }) => kg)
  const percent = Math.round((now / before - 1) * 100)

  function comparison(): 'soFar' | 'plain' | 'more' | 'less' {
    // Half a season would look like a poor one beside a whole.
    if (today <= seasons.now.to) return 'soFar'
    if (percent === 0 || now === 0) return 'plain'
    return percent > 0 ? 'more' : 'less'
  }

  return (
    <Column gap="hair">
      <Text kind="display">{format.weight(now)}</Text>
      {before > 0 && (
        <Text kind="small" tone="inkSoft">
          {t(`against.${comparison()}`, {
            percent: format.number(Math.abs(percent)),
            amount: format.weight(before),
            season: seasons.before.name,
          })}
        </Text>
      )}
    </Column>
  )
}
