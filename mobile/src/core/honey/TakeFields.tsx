import { MAX_SUPERS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { bindPart, CountField, InstantField, TextField, type FormPart } from '@/core/forms'
import { useCommonText } from '@/core/i18n'
import { Notice } from '@/core/ui'
import type { TakeValues } from './useTakeOptions'
import { useText } from './useText'

const MOST_SINGLE_FRAMES = 39

interface Props {
  form: FormPart<TakeValues>
  /** What has become of a saved take. */
  outcome?: ReactNode
}

export function TakeFields({ form, outcome }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  return (
    <>
      <CountField label={t('take.supers')} max={MAX_SUPERS} {...bindPart(form, 'supersTaken')} />
      <CountField label={t('take.frames')} max={MOST_SINGLE_FRAMES} {...bindPart(form, 'frames')} />
      {outcome ?? <Notice message={t('take.how')} />}
      <InstantField label={t('take.when')} notFuture {...bindPart(form, 'at')} />
      <TextField label={common('note')} multiline {...bindPart(form, 'note')} />
    </>
  )
}
