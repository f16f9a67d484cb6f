import { WASH_METHODS } from '@broodbook/domain/records'
import { USUAL_MAX } from '@broodbook/domain/units'
import type { ReactNode } from 'react'
import {
  InstantField,
  NumberField,
  OptionalChoiceField,
  optionsOf,
  type Binding,
} from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'
import type { Sampling } from './washes'

export type SamplingValues = Omit<Sampling, 'bees'> & { bees: number | null }

interface Props {
  at: Binding<string>
  washMethod: Binding<Sampling['washMethod']>
  bees: Binding<number | null>
}

export function SamplingFields({ at, washMethod, bees }: Props): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <>
      <OptionalChoiceField
        label={t('wash.method')}
        options={optionsOf(WASH_METHODS, (method) => term(`washMethod.${method}`))}
        {...washMethod}
      />
      <NumberField
        label={t('wash.bees')}
        hint={t('wash.beesHint')}
        whole
        usualMax={USUAL_MAX.washedBees}
        {...bees}
      />
      <InstantField label={t('wash.when')} notFuture {...at} />
    </>
  )
}
