import { memo, type ComponentType, type ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { HiveChips, LastInspected, QueenMark } from '@/core/hives'
import { openRecord } from '@/core/navigation'
import { Card, Contained, Row, Text } from '@/core/ui'
import { useText } from './useText'

export interface HiveCardProps {
  hive: HiveView
  /** Shows the hive's latest weight and temperature. */
  Readings: ComponentType<{ hive: HiveView }>
}

export const HiveCard = memo(function HiveCard({ hive, Readings }: HiveCardProps): ReactNode {
  const t = useText()
  return (
    <Card
      attention={hive.reasons.length > 0}
      onPress={() => openRecord({ type: 'hive', id: hive.id })}
    >
      <Row justify="space-between" gap="xxs" wrap>
        <Row align="baseline" style={{ rowGap: 0 }} wrap>
          <Text kind="lead">{hive.name}</Text>
          <Text kind="small" tone="inkQuiet">
            {hive.apiaryName}
          </Text>
        </Row>
        {hive.queen && <QueenMark queen={hive.queen} />}
        {!hive.queen && hive.status === 'active' && (
          <Text kind="small" tone="inkQuiet">
            {t('queenNotRecorded')}
          </Text>
        )}
      </Row>
      <HiveChips hive={hive} />
      <Row justify="space-between" wrap>
        <LastInspected at={hive.lastInspectionAt} />
        <Contained silent>
          <Readings hive={hive} />
        </Contained>
      </Row>
    </Card>
  )
})
