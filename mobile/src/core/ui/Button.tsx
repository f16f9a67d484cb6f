import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const LOOKS = {
  primary: { fill: 'action', tone: 'onAction' },
  secondary: { fill: 'raised', tone: 'ink' },
  danger: { fill: 'dangerTint', tone: 'danger' },
  plain: { fill: null, tone: 'inkSoft' },
} as const

export interface ButtonProps {
  label: string
  /** For a screen reader, where the label is shortened. */
  spoken?: string
  onPress(): void
  look?: keyof typeof LOOKS
  icon?: LucideIcon
  busy?: boolean
  disabled?: boolean
  /** Takes the rest of its row. */
  grow?: boolean
}

export function Button(props: ButtonProps): ReactNode {
  const { label, spoken, onPress, look = 'primary', icon, busy, disabled, grow } = props
  const { fill, tone } = LOOKS[look]
  const colors = useColors()
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spoken}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        look === 'secondary' && { borderWidth: size.line, borderColor: colors.edge },
        grow && styles.grow,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon of={icon} tone={tone} />}
      <Text kind="strong" tone={tone} centered>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.m,
  },
  grow: { flexGrow: 1 },
})
