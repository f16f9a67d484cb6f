import type { Detail } from '@broodbook/domain/register'
import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import { DayField, NumberField, TextField } from '@/core/forms'
import { PhotosField } from '@/core/photos'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

/** One of the details that the medicine register holds of a treatment. */
export function DetailField({
  name,
  form,
  manyHives,
}: WorkFieldsProps & { name: Detail }): ReactNode {
  const t = useText()
  if (name === 'photoKeys') {
    return <PhotosField label={t('legal.proof')} name="proof" {...bindWork(form, name)} />
  }
  if (name === 'withdrawalDays') {
    return (
      <NumberField
        label={t('withdrawal')}
        hint={t('withdrawalHint')}
        unit={t('days')}
        whole
        usualMax={USUAL_MAX.withdrawalDays}
        {...bindWork(form, name)}
      />
    )
  }
  if (name === 'purchasedOn') {
    return (
      <DayField
        label={t('legal.purchasedOn')}
        notFuture
        {...bindWork(form, name)}
        onClear={() => form.setValues({ purchasedOn: null })}
      />
    )
  }
  const hint = name === 'quantity' && manyHives ? t('perHive') : undefined
  return <TextField label={t(`legal.${name}`)} hint={hint} {...bindWork(form, name)} />
}
