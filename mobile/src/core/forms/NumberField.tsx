import { fromKg, parseDecimal, toKg } from '@broodbook/domain/units'
import { useState, type ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { usePreferences } from '@/core/session'
import { Text } from '@/core/ui'
import type { Binding, Labelled } from './Field'
import { TextField } from './TextField'

interface Props extends Labelled, Binding<number | null> {
  unit?: string
  whole?: boolean
  /** Between the stored number and the one that the keeper sees. */
  convert?: { show(stored: number): number; store(typed: number): number }
}

/** Empty is null, and text that is no number is NaN. A value is converted only when it is typed. */
export function NumberField({ value, onChange, unit, whole, convert, ...field }: Props): ReactNode {
  const format = useFormats()
  const [typed, setTyped] = useState<{ text: string; value: number | null }>()

  function textOfValue(): string {
    if (typed && Object.is(typed.value, value)) return typed.text
    if (value === null || Number.isNaN(value)) return ''
    return format.number(convert?.show(value) ?? value, { max: 3, grouped: false })
  }

  function type(text: string): void {
    const number = text.trim() === '' ? null : parseDecimal(text)
    const stored = number !== null && convert ? convert.store(number) : number
    setTyped({ text, value: stored })
    onChange(stored)
  }

  return (
    <TextField
      {...field}
      value={textOfValue()}
      onChange={type}
      keyboardType={whole ? 'number-pad' : 'decimal-pad'}
      end={unit ? <Text tone="inkQuiet">{unit}</Text> : null}
    />
  )
}

/** Holds kilograms, and shows and takes the keeper's own unit. */
export function WeightField(props: Labelled & Binding<number | null>): ReactNode {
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
