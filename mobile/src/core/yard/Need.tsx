import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { HiveView } from '@/core/data'
import { LastInspected, useHiveChips } from '@/core/hives'
import { SyncChip } from '@/core/records'
import { space, textStyles } from '@/core/theme'
import { Chip, Row, Text } from '@/core/ui'

/** The first thing that a hive needs, and how many more there are. Otherwise its last visit. */
export function Need({ hive }: { hive: HiveView }): ReactNode {
  const [first, ...others] = useHiveChips(hive)
  return (
    <Row gap="xxs" style={styles.line} wrap>
      {first ? <Chip {...first} small /> : <LastInspected at={hive.lastInspectionAt} short />}
      {others.length > 0 && (
        <Text
          kind="caption"
          tone="inkSoft"
          aria-label={others.map(({ label }) => label).join(', ')}
        >
          +{others.length}
        </Text>
      )}
      <SyncChip id={hive.id} />
    </Row>
  )
}

const styles = StyleSheet.create({
  line: { minHeight: textStyles.caption.lineHeight + space.xxs * 2, alignContent: 'center' },
})
