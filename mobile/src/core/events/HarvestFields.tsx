import type { ReactNode } from 'react'
import { NumberField, WeightField } from '@/core/forms'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

export function HarvestFields({ form, manyHives }: WorkFieldsProps): ReactNode {
  const t = useText()
  const hint = manyHives ? t('perHive') : undefined
  return (
    <>
      <WeightField label={t('honey')} hint={hint} {...bindWork(form, 'honeyKg')} />
      <NumberField label={t('frames')} hint={hint} whole {...bindWork(form, 'frames')} />
    </>
  )
}
