import {
  latestWeight,
  weightChange,
  type Weighing,
  type WeightChange,
} from '@broodbook/domain/devices'
import { fromKg, toKg } from '@broodbook/domain/units'
import { endOfHour } from 'date-fns/endOfHour'
import { maxBy } from 'es-toolkit/array/maxBy'
import { round } from 'es-toolkit/math/round'
import type { ReactNode } from 'react'
import { TimeChart, type TimeSeries } from '@/core/charts'
import { EVENT_ICONS } from '@/core/events'
import { useFormats, useTerms } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { useNow } from '@/core/time'
import { Chip, Text } from '@/core/ui'
import { ChartCard } from './ChartCard'
import type { Monitoring, Source } from './monitoring'
import { converted, pointsOf } from './points'
import { useText } from './useText'

/** Those of the calibrated scale that read last. Conclusions are drawn from no other. */
function trustedWeighings(scales: Source[]): Weighing[] {
  const candidates = scales
    .filter(({ device }) => device.calibration === 'calibrated')
    .map(({ readings }) =>
      readings.flatMap(({ at, weightKg }) => (weightKg === null ? [] : { at, weightKg })),
    )
  return maxBy(candidates, (weighings) => new Date(weighings.at(-1)?.at ?? 0).getTime()) ?? []
}

export function WeightCard({ since, sources, weighings, events }: Monitoring): ReactNode {
  const t = useText()
  const terms = useTerms()
  const formats = useFormats()
  const now = useNow()
  const { unitWeight } = usePreferences()

  const scales = sources.filter(({ device }) => device.kind === 'scale')
  const isUncalibrated = scales.some(({ device }) => device.calibration === 'needed')
  const trusted = trustedWeighings(scales)
  const latest = latestWeight(weighings.at(-1) ?? null, trusted.at(-1) ?? null)
  const change = weightChange(trusted)

  const lines = scales.map(({ device, readings }): TimeSeries => ({
    label: device.name,
    look: 'line',
    points: pointsOf(readings, 'weightKg'),
    status: device.calibration === 'needed' ? 'attention' : undefined,
  }))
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
    </ChartCard>
  )
}

function Change({ kg, days, hasSteps }: WeightChange): ReactNode {
  const t = useText()
  const formats = useFormats()
  const { unitWeight } = usePreferences()
  const amount = round(fromKg(kg, unitWeight), 1)
  const change = `${amount > 0 ? '+' : ''}${formats.weight(toKg(amount, unitWeight))}`
  return (
    <Text kind="small" tone="inkQuiet">
      <Text kind="strong" tone={amount > 0 ? 'good' : 'ink'}>
        {t('change', { change, count: days })}
      </Text>
      {hasSteps && ` · ${t('withoutSteps')}`}
    </Text>
  )
}
