import type { ComponentType, ReactNode } from 'react'
import type { HiveView } from '@/core/data'
import { HiveChips, LastInspected, QueenMark } from '@/core/hives'
import { Card, Contained, Row, Text, Tick } from '@/core/ui'
import { useText } from './useText'

export interface HiveCardProps {
  hive: HiveView
  /** Shows the hive's latest weight and temperature. */
  Readings: ComponentType<{ hive: HiveView }>
  checked?: boolean
  onPress(): void
}

export function HiveCard({ hive, Readings, checked, onPress }: HiveCardProps): ReactNode {
  const t = useText()
  return (
    <Card attention={hive.reasons.length > 0} checked={checked} onPress={onPress}>
      <Row justify="space-between" gap="xxs" wrap>
        <Row style={{ rowGap: 0 }} wrap>
          {checked !== undefined && <Tick checked={checked} />}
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
}
