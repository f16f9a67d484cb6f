import { feedName, syrupLitres, volumeText } from '@broodbook/domain/feeding'
import { nameKey } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { sharesBy, type Both } from '@broodbook/domain/season'
import { sumBy } from 'es-toolkit/math/sumBy'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Card, Column, Section } from '@/core/ui'
import type { SeasonRecords } from './queries'
import { Ranking } from './Ranking'
import { Total } from './Total'
import { useText } from './useText'

export function Feed({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { unitVolume } = usePreferences()
  const feeds = { now: now.feeds, before: before.feeds }
  const shares = sharesBy(feeds, ({ feedType }) => nameKey(feedType ?? ''))

  function amountOf(given: SeasonRecords['feeds']): string {
    const litres = syrupLitres(given)
    const weight = format.weight(sumBy(given, ({ kg }) => kg))
    return dotted(litres > 0 && volumeText(litres, unitVolume, format), weight)
  }

  return (
    <Section title={t('feed')}>
      <Card>
        <Column gap="l">
          <Total amounts={feeds} seasons={{ now: now.season, before: before.season }} />
          {shares.length > 0 && (
            <Ranking
              shares={shares}
              nameOf={({ feedType }) => (feedType ? feedName(feedType, term) : t('unnamedFeed'))}
              amountOf={amountOf}
              seasonBefore={before.season.name}
            />
          )}
        </Column>
      </Card>
    </Section>
  )
}
