import type { ReactNode } from 'react'
import { Row } from '@/core/ui'
import { Choice, type Option } from './Choice'
import { Field, type Binding, type Labelled } from './Field'

interface Props<Value> extends Labelled, Binding<NoInfer<Value> | null, NoInfer<Value>> {
  options: Option<Value>[]
  /** How many stand side by side, where not all of them should. */
  inRow?: number
}

/** A row of buttons, of which one is chosen. */
export function ChoiceField<Value>({
  value,
  onChange,
  options,
  inRow = options.length,
  ...field
}: Props<Value>): ReactNode {
  // Short labels get even widths, and long ones take what they need or wrap.
  const minWidth = `${88 / inRow}%` as const
  return (
    <Field {...field}>
      <Row gap="xs" align="stretch" role="radiogroup" wrap>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role="radio"
            field={field.label}
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            style={{ minWidth }}
          />
        ))}
      </Row>
    </Field>
  )
}

type OptionalProps<Value> = Labelled & Binding<NoInfer<Value> | null> & { options: Option<Value>[] }

/** Tapping the chosen button again empties the field. */
export function OptionalChoiceField<Value>({ onChange, ...rest }: OptionalProps<Value>): ReactNode {
  return (
    <ChoiceField {...rest} onChange={(value) => onChange(value === rest.value ? null : value)} />
  )
}

type TicksProps<Value> = Labelled & Binding<NoInfer<Value>[]> & { options: Option<Value>[] }

/** Buttons of which any number can be ticked. */
export function TicksField<Value>({
  value,
  onChange,
  options,
  ...field
}: TicksProps<Value>): ReactNode {
  const toggle = (one: Value): void =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one])
  return (
    <Field {...field}>
      <Row gap="xs" wrap>
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            role="checkbox"
            field={field.label}
            label={option.label}
            chosen={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  )
}
