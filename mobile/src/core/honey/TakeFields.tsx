import { MAX_SUPERS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { CountField, InstantField, TextField, type Binding } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { Notice } from '@/core/ui'
import type { TakeValues } from './useTakeOptions'
import { useText } from './useText'

const MOST_SINGLE_FRAMES = 39

interface Props {
  /** An editor over a take's values, or over values that extend them. */
  form: {
    values: TakeValues
    setValues(changed: Partial<TakeValues>): void
    bind(name: keyof TakeValues): { error?: string }
  }
  /** What has become of a saved take. */
  outcome?: ReactNode
}

export function TakeFields({ form, outcome }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const bind = <Name extends keyof TakeValues>(name: Name): Binding<TakeValues[Name]> => ({
    value: form.values[name],
    onChange: (value) => form.setValues({ [name]: value }),
    error: form.bind(name).error,
  })
  return (
    <>
      <CountField label={t('take.supers')} max={MAX_SUPERS} {...bind('supersTaken')} />
      <CountField label={t('take.frames')} max={MOST_SINGLE_FRAMES} {...bind('frames')} />
      {outcome ?? <Notice message={t('take.how')} />}
      <InstantField label={t('take.when')} notFuture {...bind('at')} />
      <TextField label={common('note')} multiline {...bind('note')} />
    </>
  )
}
