import type { Queen } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTerms } from '@/core/i18n'
import { corner, QUEEN_PAINT, size, useColors } from '@/core/theme'
import { Row, Text } from '@/core/ui'

/** A queen's dot of paint, with her year so that colour is not the only sign. */
export function QueenMark({ queen }: { queen: Pick<Queen, 'year' | 'markColor'> }): ReactNode {
  const term = useTerms()
  const { inkQuiet } = useColors()
  const paint = QUEEN_PAINT[queen.markColor]
  const needsEdge = queen.markColor === 'white' || queen.markColor === 'none'
  const spoken = `${term('record.queen')} ${queen.year}, ${term(`color.${queen.markColor}`)}`
  return (
    <Row gap="xs">
      <View
        style={[styles.dot, { backgroundColor: paint, borderColor: needsEdge ? inkQuiet : paint }]}
      />
      <Text kind="small" tone="inkSoft" aria-label={spoken}>
        {queen.year}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  dot: { width: size.dot, height: size.dot, borderRadius: corner.pill, borderWidth: 1 },
})
