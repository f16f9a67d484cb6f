import { feedName } from '@broodbook/domain/feeding'
import { nameKey } from '@broodbook/domain/hives'
import { sharesBy, type Both } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { Card, Column, Section } from '@/core/ui'
import type { SeasonRecords } from './queries'
import { Ranking } from './Ranking'
import { Total } from './Total'
import { useText } from './useText'

export function Feed({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const term = useTerms()
  const feeds = { now: now.feeds, before: before.feeds }
  const shares = sharesBy(feeds, ({ feedType }) => nameKey(feedType ?? ''))
  return (
    <Section title={t('feed')}>
      <Card>
        <Column gap="l">
          <Total amounts={feeds} seasons={{ now: now.season, before: before.season }} />
          {shares.length > 0 && (
            <Ranking
              shares={shares}
              nameOf={({ feedType }) => (feedType ? feedName(feedType, term) : t('unnamedFeed'))}
              seasonBefore={before.season.name}
            />
          )}
        </Column>
      </Card>
    </Section>
  )
}
