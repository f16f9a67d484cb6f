import { clamp } from 'es-toolkit/math/clamp'
import { range } from 'es-toolkit/math/range'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useCommonText, useFormats } from '@/core/i18n'
import { corner, size, useColors } from '@/core/theme'
import { Button, IconButton, Row, Sheet, Text, Touchable } from '@/core/ui'
import { Choice } from './Choice'
import { Field, type Binding, type Labelled } from './Field'
import { NumberField } from './NumberField'
import { useText } from './useText'
import { useUnusualQuestion, type Usual } from './useUnusualQuestion'

interface Props extends Labelled, Usual, Binding<number | null> {
  min?: number
  max: number
  /** Where the grid ends, if a higher count is typed. */
  gridMax?: number
}

/** A stepper that starts empty. Its middle opens a grid, so that any count takes two taps. */
export function CountField({
  value,
  onChange,
  min = 0,
  max,
  gridMax = max,
  usualMax,
  ...field
}: Props): ReactNode {
  const t = useCommonText()
  const say = useText()
  const format = useFormats()
  const { card, edge } = useColors()
  const [open, setOpen] = useState(false)
  const { label } = field
  const text = value === null ? null : format.number(value, { max: 2 })
  useUnusualQuestion({ label, value, usualMax }, format.number)

  const step = (by: number): void => onChange(clamp((value ?? 0) + by, min, max))

  function choose(count: number | null): void {
    setOpen(false)
    onChange(count)
  }

  return (
    <Field {...field}>
      <Row style={[styles.stepper, { backgroundColor: card, borderColor: edge }]}>
        <IconButton icon={Minus} label={t('fewer', { label })} onPress={() => step(-1)} repeats />
        <Touchable
          aria-label={`${label}: ${text ?? t('notSet')}`}
          onPress={() => setOpen(true)}
          style={styles.middle}
        >
          <Text kind="lead" tone={text === null ? 'inkQuiet' : 'ink'} centered>
            {text ?? '?'}
          </Text>
        </Touchable>
        <IconButton icon={Plus} label={t('more', { label })} onPress={() => step(1)} repeats />
      </Row>
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Row gap="xs" wrap>
            {range(min, gridMax + 1).map((count) => (
              <Choice
                key={count}
                role="radio"
                field={label}
                label={String(count)}
                chosen={count === value}
                onPress={() => choose(count)}
                style={styles.cell}
              />
            ))}
          </Row>
          {max > gridMax && (
            <NumberField
              label={say('higherNumber')}
              whole
              value={value}
              onChange={(typed) => onChange(Number.isNaN(typed) ? null : typed)}
            />
          )}
          <Button label={t('clear')} look="secondary" onPress={() => choose(null)} />
        </Sheet>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  stepper: { gap: 0, borderRadius: corner.m, borderWidth: size.line },
  middle: { flex: 1, minHeight: size.button, justifyContent: 'center', borderRadius: corner.m },
  cell: { flexBasis: '17%', maxWidth: '19%', paddingHorizontal: 0 },
})
