import { dayOf } from '@broodbook/domain/dates'
import { eventFields } from '@broodbook/domain/records'
import { repeatTreatment, withdrawalEnd } from '@broodbook/domain/treatments'
import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import { DayField, NumberField, TextField } from '@/core/forms'
import { useFormats } from '@/core/i18n'
import { Card, Notice, ToggleRow } from '@/core/ui'
import { LegalFields } from './LegalFields'
import { UsedBefore } from './UsedBefore'
import { useLastDay } from './useLastDay'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

export function TreatmentFields(props: WorkFieldsProps): ReactNode {
  const { form, saved } = props
  const t = useText()
  const format = useFormats()
  const { at, lastDayOn } = form.values
  const pickLastDay = (day: string | null): void =>
    form.setValues({ lastDayOn: day, keepsLength: false })
  useLastDay(form)
  return (
    <>
      {!saved && (
        <UsedBefore
          kind="treatment"
          work={form.values}
          labelOf={(use) => use.product ?? ''}
          valuesOf={(use) => repeatTreatment(use, dayOf(at))}
          onChoose={(values) => form.setValues({ ...values, keepsLength: true })}
        />
      )}
      <TextField label={t('product')} {...bindWork(form, 'product')} />
      <TextField label={t('dose')} {...bindWork(form, 'dose')} />
      <TextField label={t('method')} {...bindWork(form, 'method')} />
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
      <Withdrawal form={form} />
      <LegalFields {...props} />
    </>
  )
}

/** A number of days, as on a product's label, or else the day on which they end. */
function Withdrawal({ form }: WorkFieldsProps): ReactNode {
  const t = useText()
  const format = useFormats()
  const { data: days } = eventFields.shape.withdrawalDays.safeParse(form.values.withdrawalDays)
  return (
    <>
      <NumberField
        label={t('withdrawal')}
        hint={t('withdrawalHint')}
        unit={t('days')}
        whole
        usualMax={USUAL_MAX.withdrawalDays}
        {...bindWork(form, 'withdrawalDays')}
      />
      {typeof days === 'number' && (
        <Notice
          message={t('noHarvestThrough', { date: format.date(withdrawalEnd(form.values)) })}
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
