import { dotted } from '@broodbook/domain/language'
import type { Season } from '@broodbook/domain/season'
import { addDays } from 'date-fns/addDays'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { TimeChart, type TimePoint, type TimeSeries } from '@/core/charts'
import { useFormats, useTerms } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { space } from '@/core/theme'
import { Card, IconButton, Loaded, Row, Text } from '@/core/ui'
import { readSeasonsOfHive, readStrength, type Strength } from './queries'
import { pointsOf, STRENGTH_LINES } from './strengthLines'
import { useText } from './useText'

const DAYS_OF_MARGIN = 2

/** Frames of bees, brood and stores through a season. It opens on the last season with a visit. */
export function StrengthChart({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const [back, setBack] = useState(0)
  const seasons = useJournalQuery(['seasons of hive', hiveId], (db) =>
    readSeasonsOfHive(db, hiveId),
  ).data
  if (!seasons) return null

  const season = seasons[back] ?? seasons[0]
  if (!season)
    return (
      <Card>
        <Text kind="heading" tone="inkQuiet" role="heading">
          {t('strength.title')}
        </Text>
        <Text tone="inkSoft">{t('strength.empty')}</Text>
      </Card>
    )
  const title = dotted(t('strength.title'), season.name)
  return (
    <Card>
      <Row gap="hair">
        <Text kind="heading" tone="inkQuiet" role="heading" grow>
          {title}
        </Text>
        {seasons.length > 1 && (
          <Row gap="hair" style={styles.arrows}>
            <IconButton
              icon={ChevronLeft}
              label={t('strength.earlier')}
              disabled={back >= seasons.length - 1}
              onPress={() => setBack(back + 1)}
              repeats
            />
            <IconButton
              icon={ChevronRight}
              label={t('strength.later')}
              disabled={back === 0}
              onPress={() => setBack(back - 1)}
              repeats
            />
          </Row>
        )}
      </Row>
      <OfSeason hiveId={hiveId} season={season} title={title} />
    </Card>
  )
}

function OfSeason({
  hiveId,
  season,
  title,
}: {
  hiveId: string
  season: Season
  title: string
}): ReactNode {
  const query = useJournalQuery(['strength', hiveId, season.from], (db) =>
    readStrength(db, hiveId, season),
  )
  return <Loaded query={query}>{(strength) => <Lines strength={strength} title={title} />}</Loaded>
}

function Lines({ strength, title }: { strength: Strength; title: string }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const [first, last] = [strength.counted[0], strength.counted.at(-1)]
  if (!first || !last || first === last) return <Text tone="inkSoft">{t('strength.empty')}</Text>

  const series = STRENGTH_LINES.map(({ name, stroke }): TimeSeries => ({
    label: term(`figure.${name}`),
    look: stroke ? 'line' : 'joinedDots',
    stroke,
    points: pointsOf(strength, name),
  }))
  const wholeVisit = (touched: TimePoint): string =>
    dotted(
      ...series.flatMap(({ label, points }) =>
        points
          .filter(({ at }) => at === touched.at)
          .map(({ value }) => `${label} ${format.number(value)}`),
      ),
    )
  return (
    <TimeChart
      title={title}
      from={addDays(first.at, -DAYS_OF_MARGIN)}
      to={addDays(last.at, DAYS_OF_MARGIN)}
      series={series}
      fromZero
      formatValue={format.number}
      describe={wholeVisit}
    />
  )
}

const styles = StyleSheet.create({ arrows: { margin: -space.m } })
