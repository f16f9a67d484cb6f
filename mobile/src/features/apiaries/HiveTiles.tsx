import type { ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { HiveChips, LastInspected, QueenMark } from '@/core/hives'
import { openRecord } from '@/core/navigation'
import { Card, Column, Row, Text } from '@/core/ui'

/** One row of an apiary's hive grid. */
export function HiveTiles({ hives, columns }: { hives: HiveView[]; columns: number }): ReactNode {
  return (
    <Row gap="gap" align="stretch">
      {hives.map((hive) => (
        <Column key={hive.id} grow>
          <Card
            attention={hive.reasons.length > 0}
            onPress={() => openRecord({ type: 'hive', id: hive.id })}
            grow
          >
            <Row justify="space-between" gap="xxs" wrap>
              <Text kind="lead">{hive.name}</Text>
              {hive.queen && <QueenMark queen={hive.queen} />}
            </Row>
            <LastInspected at={hive.lastInspectionAt} />
            <HiveChips hive={hive} />
          </Card>
        </Column>
      ))}
      {hives.length < columns && <Column grow />}
    </Row>
  )
}
