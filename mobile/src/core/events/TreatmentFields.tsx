import { dayOf } from '@broodbook/domain/dates'
import { naturalAgainOn } from '@broodbook/domain/mites'
import { eventFields } from '@broodbook/domain/records'
import { asPlanned, repeatTreatment, withdrawalEnd } from '@broodbook/domain/treatments'
import type { ReactNode } from 'react'
import { DayField, TextField } from '@/core/forms'
import { useFormats } from '@/core/i18n'
import { Card, Notice, ToggleRow } from '@/core/ui'
import { DetailField } from './DetailField'
import { LegalFields } from './LegalFields'
import { MethodField } from './MethodField'
import { SeriesFields } from './SeriesFields'
import { UsedBefore } from './UsedBefore'
import { useLastDay } from './useLastDay'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

export function TreatmentFields(props: WorkFieldsProps): ReactNode {
  const { form, saved } = props
  const t = useText()
  const { at, startsSeries, pass, passes } = form.values
  useLastDay(form)
  return (
    <>
      {!saved && (
        <UsedBefore
          kind="treatment"
          work={form.values}
          labelOf={(use) => use.product ?? ''}
          valuesOf={(use) => ({
            ...repeatTreatment(use, dayOf(at)),
            startsSeries: use.passes !== null,
          })}
          onChoose={(values) => form.setValues({ ...values, keepsLength: true })}
        />
      )}
      {pass !== null && <Notice message={t('series.pass', { pass, passes: passes ?? pass })} />}
      <TextField label={t('product')} {...bindWork(form, 'product')} />
      <TextField label={t('dose')} {...bindWork(form, 'dose')} />
      <MethodField {...bindWork(form, 'method')} />
      {!saved && <SeriesFields form={form} />}
      {!startsSeries && <LastDay {...props} />}
      <Withdrawal form={form} />
      {!saved && <Recount form={form} />}
      <LegalFields {...props} />
    </>
  )
}

function LastDay({ form, saved }: WorkFieldsProps): ReactNode {
  const t = useText()
  const format = useFormats()
  const { lastDayOn } = form.values
  const pickLastDay = (day: string | null): void =>
    form.setValues({ lastDayOn: day, keepsLength: false })
  return (
    <>
      <DayField
        label={t('lastDay')}
        hint={t('lastDayHint')}
        {...bindWork(form, 'lastDayOn')}
        onChange={pickLastDay}
        onClear={() => pickLastDay(null)}
      />
      {!saved && lastDayOn !== null && (
        <Card flush>
          <ToggleRow
            title={t('takeOut.offer')}
            detail={t('takeOut.detail', { date: format.date(lastDayOn) })}
            {...bindWork(form, 'takeOutTask')}
          />
        </Card>
      )}
    </>
  )
}

function Recount({ form }: WorkFieldsProps): ReactNode {
  const t = useText()
  const date = useFormats().date(naturalAgainOn(asPlanned(form.values)))
  return (
    <Card flush>
      <ToggleRow
        title={t('recount.offer')}
        detail={t('recount.detail', { date })}
        {...bindWork(form, 'recountTask')}
      />
    </Card>
  )
}

/** A number of days, as on a product's label, or else the day on which they end. */
function Withdrawal({ form }: WorkFieldsProps): ReactNode {
  const t = useText()
  const format = useFormats()
  const { data: days } = eventFields.shape.withdrawalDays.safeParse(form.values.withdrawalDays)
  return (
    <>
      <DetailField name="withdrawalDays" form={form} />
      {typeof days === 'number' && (
        <Notice
          message={t('noHarvestThrough', {
            date: format.date(withdrawalEnd(asPlanned(form.values))),
          })}
        />
      )}
      {days === null && (
        <DayField
          label={t('withdrawalEnds')}
          {...bindWork(form, 'withdrawalEndsOn')}
          onClear={() => form.setValues({ withdrawalEndsOn: null })}
        />
      )}
    </>
  )
}
