import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, size, useColors, type Tone } from '@/core/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

interface Props {
  icon: LucideIcon
  /** What a screen reader says. */
  label: string
  onPress(): void
  tone?: Tone
  solid?: boolean
  disabled?: boolean
  /** Counts every tap however quick, as a stepper must. */
  repeats?: boolean
}

export function IconButton({ icon, label, tone, solid, ...touch }: Props): ReactNode {
  const colors = useColors()
  return (
    <Touchable
      {...touch}
      aria-label={label}
      style={[styles.button, solid && { backgroundColor: colors.action }]}
    >
      <Icon of={icon} tone={solid ? 'onAction' : tone} size="iconLarge" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.m,
  },
})
