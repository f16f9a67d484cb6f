import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** A tab's floating "add" button. Pages and lists leave room for it at their end. */
export function Fab({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const { action } = useColors()
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.fab, { backgroundColor: action }]}
    >
      <Icon of={Plus} tone="onAction" size="iconLarge" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: size.row,
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.l,
  },
})
