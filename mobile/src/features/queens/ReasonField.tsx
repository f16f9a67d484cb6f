import { END_REASONS, type EndReason } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { optionsOf, PickerField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'

export function ReasonField(reason: Binding<EndReason | null, EndReason>): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <PickerField
      label={t('reason')}
      options={optionsOf(END_REASONS, (one) => term(`endReason.${one}`))}
      {...reason}
    />
  )
}
