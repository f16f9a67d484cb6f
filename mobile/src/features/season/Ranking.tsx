import type { Share } from '@broodbook/domain/season'
import { useState, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { Button, Column, Row, Text } from '@/core/ui'
import { BarPair } from './BarPair'
import { useText } from './useText'

const AT_FIRST = 5
const MORE_EACH_TIME = 25

interface Props<T> {
  shares: Share<T>[]
  nameOf(of: T): string
  seasonBefore: string
}

/** Bars that lie down, so that long names and many hives fit. */
export function Ranking<T>({ shares, nameOf, seasonBefore }: Props<T>): ReactNode {
  const t = useText()
  const format = useFormats()
  const [shown, setShown] = useState(AT_FIRST)
  const most = Math.max(...shares.map(({ now, before }) => Math.max(now, before)))

  return (
    <Column gap="l">
      {shares.slice(0, shown).map(({ key, of, now, before }) => (
        <Column key={key} gap="xxs" accessible>
          <Row align="flex-start">
            <Text kind="strong" grow>
              {nameOf(of)}
            </Text>
            <Text kind="strong">{format.weight(now)}</Text>
          </Row>
          <BarPair now={now} before={before} most={most} />
          {before > 0 && (
            <Text kind="caption" tone="inkQuiet">
              {t('against.plain', { amount: format.weight(before), season: seasonBefore })}
            </Text>
          )}
        </Column>
      ))}
      {shares.length > shown && (
        <Button
          label={t('showMore')}
          look="secondary"
          onPress={() => setShown(shown + MORE_EACH_TIME)}
        />
      )}
    </Column>
  )
}
