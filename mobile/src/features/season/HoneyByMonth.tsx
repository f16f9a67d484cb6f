import { conventionsOf } from '@broodbook/domain/language'
import { sharesByMonth, type Both } from '@broodbook/domain/season'
import { fromKg, toKg } from '@broodbook/domain/units'
import type { Month } from 'date-fns'
import type { ReactNode } from 'react'
import { BarChart } from '@/core/charts'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { SectionTitle } from '@/core/ui'
import type { SeasonRecords } from './queries'
import { useText } from './useText'

export function HoneyByMonth({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const format = useFormats()
  const { locale, unitWeight } = usePreferences()
  const { localize } = conventionsOf(locale).dates
  const months = sharesByMonth({ now: now.harvests, before: before.harvests }, now.season)
  const valuesOf = (when: 'now' | 'before'): number[] =>
    months.map((month) => fromKg(month[when], unitWeight))
  const title = t('byMonth', { unit: unitWeight })

  if (months.length < 2) return null
  return (
    <>
      <SectionTitle title={title} />
      <BarChart
        title={title}
        categories={months.map(({ month }) =>
          localize.month((month - 1) as Month, { width: 'abbreviated' }),
        )}
        series={{ label: now.season.name, values: valuesOf('now') }}
        comparedWith={
          before.harvests.length > 0
            ? { label: before.season.name, values: valuesOf('before') }
            : undefined
        }
        formatValue={(amount) => format.weight(toKg(amount, unitWeight))}
      />
    </>
  )
}
