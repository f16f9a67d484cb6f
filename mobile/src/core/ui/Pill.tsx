import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  label: string
  /** For a screen reader, where the label is shortened. */
  spoken?: string
  onPress(): void
  selected?: boolean
  icon?: LucideIcon
  role?: 'button' | 'tab'
  /** Keeps to the room that a header leaves beside its title. */
  inHeader?: boolean
}

const HEADER_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: 1.1 }

export function Pill({ label, spoken, onPress, selected, icon, role, inHeader }: Props): ReactNode {
  const colors = useColors()
  const tone = selected ? 'ink' : 'inkSoft'
  return (
    <Touchable
      role={role}
      aria-label={spoken}
      aria-selected={selected}
      onPress={onPress}
      style={[
        styles.pill,
        inHeader && styles.inHeader,
        {
          backgroundColor: selected ? colors.selected : colors.card,
          borderColor: selected ? colors.action : colors.edge,
        },
      ]}
    >
      {icon && <Icon of={icon} tone={tone} size="iconSmall" />}
      <Text kind="label" tone={tone} {...(inHeader && HEADER_TEXT)}>
        {label}
      </Text>
    </Touchable>
  )
}

/** Pills from edge to edge under a header, which scroll sideways when they do not fit. */
export function PillBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m - size.line,
    borderRadius: corner.pill,
    borderWidth: size.line,
  },
  inHeader: { maxWidth: size.touch * 2.75, marginHorizontal: space.s },
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.l, paddingBottom: space.xs },
})
