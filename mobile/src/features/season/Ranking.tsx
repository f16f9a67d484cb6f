import type { Share } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Column, Row, Text } from '@/core/ui'
import { BarPair } from './BarPair'
import { FirstOnes } from './FirstOnes'
import { useText } from './useText'

interface Props<T> {
  shares: Share<T>[]
  nameOf(of: T): string
  /** In place of the plain weight. */
  amountOf?(amounts: T[]): string
  seasonBefore: string
}

/** Bars that lie down, so that long names and many hives fit. */
export function Ranking<T>({ shares, nameOf, amountOf, seasonBefore }: Props<T>): ReactNode {
  const t = useText()
  const format = useFormats()
  const most = Math.max(...shares.map(({ now, before }) => Math.max(now, before)))
  const textOf = (share: Share<T>, when: 'now' | 'before'): string =>
    amountOf?.(share.amounts[when]) ?? format.weight(share[when])

  return (
    <Column gap="l">
      <FirstOnes
        items={shares}
        render={(share) => (
          <Column key={share.key} gap="xxs" accessible>
            <Row align="flex-start" justify="space-between" gap="xxs" wrap>
              <Text kind="strong">{nameOf(share.of)}</Text>
              <Text kind="strong">{textOf(share, 'now')}</Text>
            </Row>
            <BarPair now={share.now} before={share.before} most={most} />
            {share.before > 0 && (
              <Text kind="caption" tone="inkQuiet">
                {t('against.plain', { amount: textOf(share, 'before'), season: seasonBefore })}
              </Text>
            )}
          </Column>
        )}
      />
    </Column>
  )
}
