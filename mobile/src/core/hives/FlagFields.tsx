import { FLAGS, LIMITS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import type { HiveFlag } from '@/core/data'
import { ChoiceField, optionsOf, TextField, type Binding } from '@/core/forms'
import { useTerms } from '@/core/i18n'
import { useText } from './useText'

/** Its flag is null until one is chosen. */
export type FlagValues = Pick<HiveFlag, 'flagNote'> & { flag: HiveFlag['flag'] | null }

export function FlagFields({ value, onChange, error }: Binding<FlagValues, HiveFlag>): ReactNode {
  const t = useText()
  const term = useTerms()
  const chosen = value.flag
  return (
    <>
      <ChoiceField
        label={t('flag')}
        options={optionsOf(FLAGS, (flag) => term(`color.${flag}`))}
        value={chosen}
        error={error}
        onChange={(flag) => onChange({ flag, flagNote: flag === 'none' ? '' : value.flagNote })}
      />
      {chosen !== null && chosen !== 'none' && (
        <TextField
          label={t('flagNote')}
          maxLength={LIMITS.line}
          value={value.flagNote}
          onChange={(flagNote) => onChange({ flag: chosen, flagNote })}
        />
      )}
    </>
  )
}
