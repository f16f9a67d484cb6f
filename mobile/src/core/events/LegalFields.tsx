import { dotted } from '@broodbook/domain/language'
import { LEGAL_FIELDS } from '@broodbook/domain/treatments'
import Scale from 'lucide-react-native/icons/scale'
import type { ReactNode } from 'react'
import { Fold } from '@/core/ui'
import { DetailField } from './DetailField'
import { useText } from './useText'
import type { WorkFieldsProps } from './workForm'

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
      {LEGAL_FIELDS.map((name) => (
        <DetailField key={name} name={name} form={form} manyHives={manyHives} />
      ))}
    </Fold>
  )
}
