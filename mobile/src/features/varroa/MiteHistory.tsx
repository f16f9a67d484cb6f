import { shiftDay, startOf } from '@broodbook/domain/dates'
import { router } from 'expo-router'
import Bug from 'lucide-react-native/icons/bug'
import type { ReactNode } from 'react'
import { TimeChart } from '@/core/charts'
import { EVENT_ICONS } from '@/core/events'
import { useFormats, useTerms } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { SEVERITY_STATUS } from '@/core/records'
import { useJournalQuery, usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Card, Chip, Loaded, Row, Section, Text } from '@/core/ui'
import { readMitesSince, type MiteYear } from './queries'
import { useText } from './useText'

export function MiteHistory({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const today = useToday()
  const from = startOf(shiftDay(today, -365))
  const query = useJournalQuery(['mites', hiveId, today], (db) =>
    readMitesSince(db, hiveId, from.toISOString()),
  )
  return (
    <Section title={t('history.title')}>
      <Card>
        <Loaded query={query}>
          {(year) => <MiteChart {...year} from={from} to={startOf(shiftDay(today, 1))} />}
        </Loaded>
        <Button
          label={t('history.add')}
          icon={Bug}
          look="secondary"
          onPress={() => router.navigate(routes.newVarroaCount(hiveId))}
        />
      </Card>
    </Section>
  )
}

function MiteChart({
  counts,
  treatments,
  ...span
}: MiteYear & { from: Date; to: Date }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  const { varroaModerateFrom, varroaHighAbove } = usePreferences()
  const spell = (perDay: number): string => t('perDay', { rate: format.number(perDay, { min: 1 }) })
  const last = counts.at(-1)
  if (!last) return <Text tone="inkSoft">{t('history.empty')}</Text>

  return (
    <>
      <Row justify="space-between" wrap>
        <Text kind="lead">{spell(last.perDay)}</Text>
        <Chip
          label={`${term(`severity.${last.severity}`)} · ${format.day(last.at)}`}
          status={SEVERITY_STATUS[last.severity]}
        />
      </Row>
      <TimeChart
        {...span}
        title={t('history.title')}
        fromZero
        formatValue={spell}
        series={[
          {
            label: t('history.series'),
            look: 'joinedDots',
            points: counts.map(({ at, perDay }) => ({ at, value: perDay })),
          },
        ]}
        thresholds={[
          { label: term('severity.moderate'), value: varroaModerateFrom, status: 'attention' },
          { label: term('severity.high'), value: varroaHighAbove, status: 'danger' },
        ]}
        marks={treatments.map(({ at }) => ({
          at,
          icon: EVENT_ICONS.treatment,
          label: term('eventKind.treatment'),
        }))}
      />
    </>
  )
}
