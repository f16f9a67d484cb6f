import { latestWeight, signedWeight, type WeightChange } from '@broodbook/domain/devices'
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
import { lastCalibrated, lineOf } from './scaleLines'
import { useText } from './useText'

export function WeightCard({ since, sources, weighings, change, events }: Monitoring): ReactNode {
  const t = useText()
  const terms = useTerms()
  const formats = useFormats()
  const now = useNow()
  const { unitWeight } = usePreferences()

  const scales = sources
    .filter(({ device }) => device.kind === 'scale')
    .map((scale) => ({ ...scale, ...lineOf(scale) }))
  const isUncalibrated = scales.some(({ device }) => device.calibration === 'needed')
  const latest = latestWeight(weighings.at(-1) ?? null, lastCalibrated(scales))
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
  const inspected: TimeSeries = {
    label: terms('record.inspection'),
    look: hasLines ? 'dots' : 'joinedDots',
    points: weighings.map(({ at, weightKg }) => ({ at, value: weightKg })),
  }

  return (
    <ChartCard
      title={t('weightKg')}
      badge={isUncalibrated && <Chip status="attention" label={t('uncalibrated.mark')} />}
      latest={latest && { text: formats.weight(latest.weightKg), at: latest.at }}
      origin={
        latest && weighings.includes(latest)
          ? `${inspected.label} · ${formats.daysAgo(latest.at)}`
          : undefined
      }
    >
      {scales.some(({ device }) => readsEmpty(device)) && (
        <Text kind="small" tone="attention">
          {t('empty.advice')}
        </Text>
      )}
      {change && <Change {...change} />}
      {hasLines || weighings.length > 0 ? (
        <TimeChart
          title={t(isUncalibrated ? 'uncalibrated.title' : 'weightKg')}
          from={new Date(since)}
          to={endOfHour(now)}
          series={[...lines, inspected].map((one) => ({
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
