import type { BoxKind } from '@broodbook/domain/boxes'
import { MAX_SUPERS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import {
  ChoiceField,
  CountField,
  InstantField,
  optionsOf,
  TextField,
  type Binding,
} from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { BoxCounts } from './BoxCounts'
import { WAYS, type BoxValues } from './boxValues'
import { useText } from './useText'

interface Props {
  /** Any form whose values include those of a box change. */
  form: {
    values: BoxValues
    bind(name: 'at' | 'note'): Binding<string>
    bind(name: 'way'): Binding<BoxValues['way']>
    bind(name: 'howMany'): Binding<number>
    bind(name: BoxKind): Binding<number | null>
  }
  /** Says what it comes to. */
  outcome: ReactNode
}

export function BoxChangeFields({ form, outcome }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const { way } = form.values
  const howMany = form.bind('howMany')
  return (
    <>
      <ChoiceField
        label={t('what')}
        options={optionsOf(WAYS, (one) => t(`way.${one}`))}
        inRow={2}
        {...form.bind('way')}
      />
      {(way === 'on' || way === 'off') && (
        <CountField
          label={t('howMany')}
          min={1}
          max={MAX_SUPERS}
          value={howMany.value}
          onChange={(count) => howMany.onChange(count ?? 1)}
        />
      )}
      {way === 'counted' && <BoxCounts form={form} />}
      {outcome}
      <InstantField label={t('when')} notFuture {...form.bind('at')} />
      <TextField label={common('note')} multiline {...form.bind('note')} />
    </>
  )
}
