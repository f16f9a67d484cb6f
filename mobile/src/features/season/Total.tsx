import type { Both } from '@broodbook/domain/season'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Column, Text } from '@/core/ui'
import { useText } from './locales'

interface Props {
  amounts: Both<{ kg: number }[]>
  seasonBefore: string
}

export function Total({ amounts, seasonBefore }: Props): ReactNode {
  const t = useText()
  const format = useFormats()
  const now = sumBy(amounts.now, ({ kg }) => kg)
  const before = sumBy(amounts.before, ({ kg }) => kg)
  const percent = Math.round((now / before - 1) * 100)
  const change = percent > 0 ? 'more' : 'less'

  return (
    <Column gap="hair">
      <Text kind="display">{format.weight(now)}</Text>
      <Text kind="small" tone="inkSoft">
        {before === 0
          ? t('against.nothing', { season: seasonBefore })
          : t(`against.${percent === 0 || now === 0 ? 'plain' : change}`, {
              percent: format.number(Math.abs(percent)),
              amount: format.weight(before),
              season: seasonBefore,
            })}
      </Text>
    </Column>
  )
}
