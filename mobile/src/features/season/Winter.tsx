import type { Both } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { useToday } from '@/core/time'
import { Card, Column, Section, Text } from '@/core/ui'
import { BarPair } from './BarPair'
import type { SeasonRecords } from './queries'
import { useText } from './useText'

function percentLost({ losses }: SeasonRecords): number {
  return losses.wintered > 0 ? Math.round((losses.lost / losses.wintered) * 100) : 0
}

export function Winter({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const format = useFormats()
  const { from, to } = now.season.winter
  const isOver = useToday() > to
  const figures = (records: SeasonRecords): Record<string, string | number> => ({
    lost: format.number(records.losses.lost),
    count: records.losses.wintered,
    percent: percentLost(records),
  })

  if (now.losses.wintered === 0 && before.losses.wintered === 0) return null
  return (
    <Section title={t('winter.title')}>
      <Card>
        {now.losses.wintered === 0 ? (
          <Text tone="inkSoft">{t('winter.none')}</Text>
        ) : (
          <>
            <Column gap="hair">
              <Text kind="display">{t('winter.lost', figures(now))}</Text>
              <Text kind="small" tone="inkSoft">
                {t(isOver ? 'winter.share' : 'winter.shareSoFar', figures(now))}
              </Text>
            </Column>
            <BarPair now={percentLost(now)} before={percentLost(before)} most={100} />
          </>
        )}
        {before.losses.wintered > 0 && (
          <Text kind="caption" tone="inkQuiet">
            {t('winter.before', figures(before))}
          </Text>
        )}
      </Card>
      <Text kind="small" tone="inkQuiet">
        {t('winter.rule', { from: format.date(from), to: format.date(to) })}
      </Text>
    </Section>
  )
}
