import type { Guess } from '@broodbook/domain/importing'
import { dotted } from '@broodbook/domain/language'
import { LIMITS } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { ChoiceField, DayField, PickerField, TextField, TicksField } from '@/core/forms'
import { useText } from './useText'

const MOST_BUTTONS = 4

export type Answering = (given: Pick<Guess, 'key' | 'value'>[]) => void

export function GuessField({ guess, onAnswer }: { guess: Guess; onAnswer: Answering }): ReactNode {
  const t = useText()
  const { key, sheet, question, hint, options, input, value = null } = guess
  const onChange = (answer: string): void => onAnswer([{ key, value: answer }])
  const field = { label: dotted(sheet, question), hint, value, onChange }

  if (input === 'day') return <DayField {...field} notFuture />
  if (input === 'several') {
    const ticked = value ? value.split(',') : []
    return (
      <TicksField
        {...field}
        options={options}
        value={ticked}
        onChange={(all) => onChange(all.join(','))}
      />
    )
  }
  if (input === 'name') {
    return (
      <>
        <TextField {...field} maxLength={LIMITS.name} />
        {options.length > 0 && (
          <PickerField {...field} label={dotted(sheet, t('knownHive'))} options={options} />
        )}
      </>
    )
  }
  if (options.length > MOST_BUTTONS) return <PickerField {...field} options={options} />
  return <ChoiceField {...field} options={options} />
}
