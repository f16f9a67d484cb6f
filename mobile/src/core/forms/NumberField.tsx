import { fromKg, readNumber, toKg } from '@broodbook/domain/units'
import { useState, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Column, Revealed, Text } from '@/core/ui'
import { ChoiceField } from './ChoiceField'
import type { Binding, Labelled } from './Field'
import { TextField } from './TextField'
import { useText } from './useText'
import { useUnusualQuestion, type Usual } from './useUnusualQuestion'

interface Props extends Labelled, Usual, Binding<number | null> {
  unit?: string
  whole?: boolean
  /** Between the stored number and the one that the keeper sees. */
  convert?: { show(stored: number): number; store(typed: number): number }
}

const UNCONVERTED = { show: (stored: number) => stored, store: (typed: number) => typed }

/** Empty is null, and text that is no number is NaN. A value is converted only when it is typed. */
export function NumberField(props: Props): ReactNode {
  const { value, onChange, unit, whole, usualMax, convert = UNCONVERTED, ...field } = props
  const t = useText()
  const format = useFormats()
  const [typed, setTyped] = useState<{ text: string; value: number | null }>()
  const ownMark = format.number(0.5).includes(',') ? 'comma' : 'point'
  const spell = (number: number): string => format.number(number, { max: 3, grouped: false })
  const withUnit = (digits: string): string => (unit ? `${digits} ${unit}` : digits)

  function textOfValue(): string {
    if (typed && Object.is(typed.value, value)) return typed.text
    return value === null || Number.isNaN(value) ? '' : spell(convert.show(value))
  }

  function enter(text: string, stored: number | null): void {
    setTyped({ text, value: stored })
    onChange(stored)
  }

  function type(text: string): void {
    const [number = NaN] = readNumber(text, ownMark)
    enter(text, text.trim() === '' ? null : convert.store(number))
  }

  const text = textOfValue()
  const readings = readNumber(text, ownMark).filter((one) => !whole || Number.isInteger(one))
  useUnusualQuestion({ ...field, value, usualMax }, (one) => withUnit(spell(convert.show(one))))

  return (
    <Column>
      <TextField
        {...field}
        value={text}
        onChange={type}
        keyboardType={whole ? 'number-pad' : 'decimal-pad'}
        end={unit ? <Text tone="inkQuiet">{unit}</Text> : null}
      />
      {readings.length > 1 && (
        <Revealed>
          <ChoiceField
            label={t('whichNumber')}
            options={readings.map((one) => ({
              value: convert.store(one),
              label: withUnit(spell(one)),
            }))}
            value={value}
            onChange={(meant) => enter(text, meant)}
          />
        </Revealed>
      )}
    </Column>
  )
}

/** Holds kilograms, and shows and takes the keeper's own unit. */
export function WeightField(
  props: Labelled & Binding<number | null> & { usualMax: number },
): ReactNode {
  const { unitWeight } = usePreferences()
  return (
    <NumberField
      {...props}
      key={unitWeight}
      unit={unitWeight}
      convert={{ show: (kg) => fromKg(kg, unitWeight), store: (typed) => toKg(typed, unitWeight) }}
    />
  )
}
