import { MAX_DAYS_BETWEEN_PASSES, MAX_PASSES } from '@broodbook/domain/records'
import { asPlanned, lastDayOf } from '@broodbook/domain/treatments'
import type { ReactNode } from 'react'
import { CountField, SideBySide } from '@/core/forms'
import { useFormats } from '@/core/i18n'
import { Card, Notice, ToggleRow } from '@/core/ui'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

/** Each pass is given once, and its withdrawal is a period, since its day may change. */
const AS_SERIES = { startsSeries: true, lastDayOn: null, withdrawalEndsOn: null }
const AS_ONE = { startsSeries: false, passes: null, passEveryDays: null }

/** It starts empty, since the app never suggests how to treat. */
export function SeriesFields({ form }: WorkFieldsProps): ReactNode {
  const t = useText()
  const format = useFormats()
  const { startsSeries, passes, passEveryDays } = form.values
  const date = format.date(lastDayOf(asPlanned(form.values)))
  return (
    <>
      <Card flush>
        <ToggleRow
          title={t('series.offer')}
          detail={t('series.detail')}
          value={startsSeries}
          onChange={(isOn) => form.setValues(isOn ? AS_SERIES : AS_ONE)}
        />
      </Card>
      {startsSeries && (
        <SideBySide>
          <CountField
            label={t('series.every')}
            min={1}
            max={MAX_DAYS_BETWEEN_PASSES}
            {...bindWork(form, 'passEveryDays')}
          />
          <CountField
            label={t('series.times')}
            min={2}
            max={MAX_PASSES}
            {...bindWork(form, 'passes')}
          />
        </SideBySide>
      )}
      {passes !== null && passEveryDays !== null && (
        <Notice message={t('series.plan', { count: passEveryDays, passes, date })} />
      )}
    </>
  )
}
