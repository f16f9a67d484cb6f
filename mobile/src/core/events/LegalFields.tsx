import { dotted } from '@broodbook/domain/language'
import { LEGAL_FIELDS } from '@broodbook/domain/treatments'
import Scale from 'lucide-react-native/icons/scale'
import type { ReactNode } from 'react'
import { DayField, TextField } from '@/core/forms'
import { PhotosField } from '@/core/photos'
import { Fold } from '@/core/ui'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

export function LegalFields({ form, manyHives, unfolded }: WorkFieldsProps): ReactNode {
  const t = useText()
  const { quantity, batchNumber, supplierName } = form.values
  return (
    <Fold
      icon={Scale}
      title={t('legal.title')}
      detail={dotted(quantity, batchNumber, supplierName) || t('legal.detail')}
      startOpen={unfolded}
      forceOpen={LEGAL_FIELDS.some((name) => form.bind(name).error)}
    >
      <TextField
        label={t('legal.quantity')}
        hint={manyHives ? t('perHive') : undefined}
        {...bindWork(form, 'quantity')}
      />
      <TextField label={t('legal.batchNumber')} {...bindWork(form, 'batchNumber')} />
      <TextField label={t('legal.supplierName')} {...bindWork(form, 'supplierName')} />
      <TextField label={t('legal.supplierAddress')} {...bindWork(form, 'supplierAddress')} />
      <TextField label={t('legal.vet')} {...bindWork(form, 'vet')} />
      <DayField
        label={t('legal.purchasedOn')}
        notFuture
        {...bindWork(form, 'purchasedOn')}
        onClear={() => form.setValues({ purchasedOn: null })}
      />
      <PhotosField label={t('legal.proof')} name="proof" {...bindWork(form, 'photoKeys')} />
    </Fold>
  )
}
