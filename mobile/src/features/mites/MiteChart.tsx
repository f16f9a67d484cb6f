import { dayOf, shiftDay, startOf } from '@broodbook/domain/dates'
import { limitOn, type CountType } from '@broodbook/domain/mites'
import { lastDayOf } from '@broodbook/domain/treatments'
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'
import { min } from 'date-fns/min'
import { startOfMonth } from 'date-fns/startOfMonth'
import { partition } from 'es-toolkit/array/partition'
import type { ReactNode } from 'react'
import { TimeChart, type Threshold } from '@/core/charts'
import type { ColonyMites } from '@/core/data'
import { useTerms } from '@/core/i18n'
import { useMiteWording } from '@/core/mites'
import { usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import { useText } from './useText'

const FEWEST_DAYS = 60

/** The counts of one type, over the treatments and against the month's limit. */
export function MiteChart({ type, mites }: { type: CountType; mites: ColonyMites }): ReactNode {
  const t = useText()
  const term = useTerms()
  const say = useMiteWording()
  const today = useToday()
  const { varroaModerateFrom, varroaHighAbove } = usePreferences()

  const levels = mites.levels.filter((level) => level.type === type)
  const [treated, natural] = partition(levels, (level) => level.treated !== null)
  const from = startOfMonth(
    min([startOf(shiftDay(today, -FEWEST_DAYS)), ...levels.map(({ at }) => at)]),
  )
  const to = startOf(shiftDay(today, 1))

  const monthsLimit: Threshold = {
    label: t('chart.limit'),
    status: 'attention',
    steps: eachMonthOfInterval({ start: from, end: startOf(today) }).map((month) => ({
      at: month.toISOString(),
      value: limitOn(type, dayOf(month), mites.hemisphere),
    })),
  }
  const steady = (value: number): Threshold['steps'] => [{ at: from.toISOString(), value }]
  const ownLevels: Threshold[] = [
    { label: term('severity.moderate'), status: 'attention', steps: steady(varroaModerateFrom) },
    { label: term('severity.high'), status: 'danger', steps: steady(varroaHighAbove) },
  ]
  const withoutLimits = type === 'varroaCount' ? ownLevels : []

  return (
    <TimeChart
      title={t('title')}
      from={from}
      to={to}
      fromZero
      formatValue={(value) => say.amount({ type, value })}
      series={[
        { label: t(`chart.${type}`), look: 'joinedDots', points: natural },
        { label: t('chart.treated'), look: 'dots', status: 'info', points: treated },
      ]}
      thresholds={mites.miteLimits ? [monthsLimit] : withoutLimits}
      spans={mites.courses
        .filter((course) => lastDayOf(course) >= dayOf(from))
        .map((course) => ({
          from: new Date(course.at),
          to: startOf(shiftDay(lastDayOf(course), 1)),
          label: term('eventKind.treatment'),
        }))}
    />
  )
}
