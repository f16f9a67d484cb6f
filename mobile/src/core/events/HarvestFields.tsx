import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import { NumberField, WeightField } from '@/core/forms'
import { useText } from './useText'
import { bindWork, type WorkFieldsProps } from './workForm'

export function HarvestFields({ form, manyHives, sharedBy = 1 }: WorkFieldsProps): ReactNode {
  const t = useText()
  const hint = manyHives ? t('perHive') : undefined
  return (
    <>
      <WeightField
        label={t('honey')}
        hint={hint}
        usualMax={USUAL_MAX.honeyKg * sharedBy}
        {...bindWork(form, 'honeyKg')}
      />
      <NumberField
        label={t('frames')}
        hint={hint}
        whole
        usualMax={USUAL_MAX.honeyFrames * sharedBy}
        {...bindWork(form, 'frames')}
      />
    </>
  )
}
