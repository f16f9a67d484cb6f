import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { size, space, textStyles } from '@/core/theme'
import { Icon } from './Icon'
import { Row } from './layout'
import { Text } from './Text'

interface Value {
  text: string
  /** Draws a tick or a cross in place of the text. */
  seen?: boolean
  /** Follows the text, as in "+1". */
  change?: string
}

export type Cell = Value & { label: string }

/** What a screen reader says of some cells: "Queen Yes, Supers 2 +1". */
export function spokenCells(cells: Cell[]): string {
  return cells.map(({ label, text, change }) => [label, text, change].join(' ').trim()).join(', ')
}

export function CellValue({ text, seen, change }: Value): ReactNode {
  const minHeight = textStyles.strong.lineHeight * useWindowDimensions().fontScale
  return (
    <Row gap="hair" style={{ minHeight }}>
      {seen === undefined ? <Text kind="strong">{text}</Text> : <Icon of={seen ? Check : X} />}
      {change ? (
        <Text kind="caption" tone="inkQuiet">
          {change}
        </Text>
      ) : null}
    </Row>
  )
}

/** Figures over their labels. Cells are of one width, so that those of a list stand in columns. */
export function Cells({ cells }: { cells: Cell[] }): ReactNode {
  const minWidth = size.cell * useWindowDimensions().fontScale
  if (cells.length === 0) return null
  return (
    <View accessible role="img" aria-label={spokenCells(cells)} style={styles.cells}>
      {cells.map((cell) => (
        <View key={cell.label} style={[styles.cell, { minWidth }]}>
          <View style={styles.value}>
            <CellValue {...cell} />
          </View>
          <Text kind="caption" tone="inkQuiet">
            {cell.label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s },
  cell: { paddingRight: space.xs },
  value: { paddingRight: space.gap },
})
