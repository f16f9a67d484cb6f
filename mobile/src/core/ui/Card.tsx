import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Touchable } from './Touchable'

interface Props {
  children: ReactNode
  onPress?(): void
  /** The amber edge, only for what needs the keeper. */
  attention?: boolean
  /** Makes the card a checkbox. */
  checked?: boolean
  /** No padding, for a stack of rows. */
  flush?: boolean
  /** Less padding, for a tile. */
  tight?: boolean
  /** Fills its parent, to be as tall as its neighbour in a grid. */
  grow?: boolean
}

export function Card(props: Props): ReactNode {
  const { children, onPress, attention, checked, flush, tight, grow } = props
  const colors = useColors()
  const style = [
    flush ? styles.flush : styles.padded,
    tight && styles.tight,
    {
      flexGrow: grow ? 1 : 0,
      borderRadius: corner.l,
      backgroundColor: checked ? colors.selected : colors.card,
      borderColor: attention ? colors.attentionEdge : 'transparent',
    },
  ]
  if (!onPress) return <View style={style}>{children}</View>
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={style}
    >
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  padded: { borderWidth: size.edge, padding: space.l - size.edge, gap: space.s },
  tight: { padding: space.m - size.edge, gap: space.xs },
  flush: { overflow: 'hidden' },
})
