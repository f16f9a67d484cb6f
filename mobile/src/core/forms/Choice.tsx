import type { ReactNode } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Text, Touchable } from '@/core/ui'

export interface Option<Value> {
  value: Value
  label: string
}

export function optionsOf<Value>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labelOf(value) }))
}

interface Props {
  /** The field's label, which a screen reader says first. */
  field: string
  label: string
  chosen: boolean
  role: 'radio' | 'checkbox'
  onPress(): void
  style?: ViewStyle
}

/** The chosen one is filled solid, so that it reads in the sun. */
export function Choice({ field, label, chosen, role, onPress, style }: Props): ReactNode {
  const colors = useColors()
  return (
    <Touchable
      role={role}
      aria-label={`${field}: ${label}`}
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.choice,
        {
          backgroundColor: chosen ? colors.action : colors.card,
          borderColor: chosen ? colors.action : colors.edge,
        },
        style,
      ]}
    >
      <Text kind="strong" tone={chosen ? 'onAction' : 'ink'} centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    minWidth: size.touch,
    maxWidth: '100%',
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.s,
    borderRadius: corner.m,
    borderWidth: size.line,
  },
})
