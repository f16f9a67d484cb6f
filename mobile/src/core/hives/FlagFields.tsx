import { FLAGS, LIMITS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import type { HiveFlag } from '@/core/data'
import { ChoiceField, optionsOf, TextField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'

export function FlagFields({ value, onChange }: Binding<HiveFlag>): ReactNode {
  const t = useText()
  const term = useTerms()
  return (
    <>
      <ChoiceField
        label={t('flag')}
        options={optionsOf(FLAGS, (flag) => term(`color.${flag}`))}
        value={value.flag}
        onChange={(flag) => onChange({ flag, flagNote: flag === 'none' ? '' : value.flagNote })}
      />
      {value.flag !== 'none' && (
        <TextField
          label={t('flagNote')}
          maxLength={LIMITS.line}
          value={value.flagNote}
          onChange={(flagNote) => onChange({ flag: value.flag, flagNote })}
        />
      )}
    </>
  )
}
