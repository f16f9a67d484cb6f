import { signedWeight, type WeightChange } from '@broodbook/domain/devices'
import { fromKg, toKg } from '@broodbook/domain/units'
import { endOfHour } from 'date-fns/endOfHour'
import type { ReactNode } from 'react'
import { TimeChart, type TimeSeries } from '@/core/charts'
import { EVENT_ICONS } from '@/core/events'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useNow } from '@/core/time'
import { Chip, Text } from '@/core/ui'
import { ChartCard } from './ChartCard'
import { readsEmpty } from './deviceList'
import type { Monitoring } from './monitoring'
import { converted } from './points'
import { lineOf } from './scaleLines'
import { useText } from './useText'

export function WeightCard(monitoring: Monitoring): ReactNode {
  const { since, sources, latest, byHand, change, events } = monitoring
  const t = useText()
  const terms = useTerms()
  const formats = useFormats()
  const now = useNow()
  const { unitWeight } = usePreferences()

  const scales = sources
    .filter(({ device }) => device.kind === 'scale')
    .map((scale) => ({ ...scale, ...lineOf(scale) }))
  const isUncalibrated = scales.some(({ device }) => device.calibration === 'needed')
  const lastUncalibrated = scales.flatMap(({ uncalibrated }) => uncalibrated).at(-1)

  const lines = scales.flatMap(({ device, points, uncalibrated }): TimeSeries[] => [
    { label: t('uncalibrated.mark'), look: 'line', points: uncalibrated, status: 'attention' },
    {
      label: device.name,
      look: 'line',
      points,
      status: device.calibration === 'needed' ? 'attention' : undefined,
    },
  ])
  const hasLines = lines.some(({ points }) => points.length > 0)
  const weighed: TimeSeries = {
    label: t('byHand'),
    look: hasLines ? 'dots' : 'joinedDots',
    points: byHand.map(({ at, weightKg }) => ({ at, value: weightKg })),
  }

  return (
    <ChartCard
      title={t('weightKg')}
      badge={isUncalibrated && <Chip status="attention" label={t('uncalibrated.mark')} />}
      latest={latest && { text: formats.weight(latest.value), at: latest.at }}
      origin={
        latest && latest.at === byHand.at(-1)?.at
          ? `${weighed.label} · ${formats.daysAgo(latest.at)}`
          : undefined
      }
    >
      {scales.some(({ device }) => readsEmpty(device)) && (
        <Text kind="small" tone="attention">
          {t('empty.advice')}
        </Text>
      )}
      {change && <Change {...change} />}
      {hasLines || byHand.length > 0 ? (
        <TimeChart
          title={t(isUncalibrated ? 'uncalibrated.title' : 'weightKg')}
          from={new Date(since)}
          to={endOfHour(now)}
          series={[...lines, weighed].map((one) => ({
            ...one,
            points: converted(one.points, (kg) => fromKg(kg, unitWeight)),
          }))}
          marks={events.map(({ at, kind }) => ({
            at,
            icon: EVENT_ICONS[kind],
            label: terms(`eventKind.${kind}`),
          }))}
          formatValue={(amount) => formats.weight(toKg(amount, unitWeight))}
        />
      ) : (
        <Text tone="inkSoft">{t('noWeights')}</Text>
      )}
      {isUncalibrated && (
        <Text kind="small" tone="inkSoft">
          {t('uncalibrated.advice')}
        </Text>
      )}
      {lastUncalibrated && (
        <Text kind="small" tone="inkSoft">
          {t('uncalibrated.until', { date: formats.dayAndMonth(lastUncalibrated.at) })}
        </Text>
      )}
    </ChartCard>
  )
}

function Change({ kg, days, hasSteps }: WeightChange): ReactNode {
  const t = useText()
  const formats = useFormats()
  return (
    <Text kind="small" tone="inkQuiet">
      <Text kind="strong" tone={kg > 0 ? 'good' : 'ink'}>
        {t('change', { change: signedWeight(formats, kg), count: days })}
      </Text>
      {hasSteps && ` · ${t('withoutSteps')}`}
    </Text>
  )
}
