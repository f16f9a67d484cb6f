import { isLiving } from '@broodbook/domain/hives'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { QueenMark } from '@/core/hives'
import { space } from '@/core/theme'
import { Card, Column, Icon, Row, Text, Tick } from '@/core/ui'
import { HiveSketch } from './HiveSketch'
import { Need } from './Need'
import { useShownFigure, type ShownFigure } from './useShownFigure'
import type { YardHive } from './useYard'

interface Props {
  hive: YardHive
  checked?: boolean
  onPress(): void
}

export function HiveTile({ hive, checked, onPress }: Props): ReactNode {
  const show = useShownFigure()
  return (
    <Card attention={hive.reasons.length > 0} checked={checked} onPress={onPress} tight grow>
      <Row align="flex-end" style={styles.top}>
        <HiveSketch hive={hive} />
        <Column gap="hair" justify="space-between" style={styles.facts} grow>
          <Row justify="space-between" style={styles.close} wrap>
            <Text kind="lead">{hive.name}</Text>
            {checked === undefined ? (
              hive.queen && <QueenMark queen={hive.queen} />
            ) : (
              <Tick checked={checked} />
            )}
          </Row>
          {isLiving(hive.status) && (
            <Row style={styles.close} wrap>
              <Figure {...show(hive, 'framesOfBees')} />
              <Figure {...show(hive, 'framesOfStores')} />
            </Row>
          )}
        </Column>
      </Row>
      <Need hive={hive} />
    </Card>
  )
}

function Figure({ label, text, tone, caption, spoken }: ShownFigure): ReactNode {
  return (
    <View accessible role="img" aria-label={spoken} style={styles.figure}>
      <Row gap="hair">
        <Text kind="lead" tone={tone}>
          {text}
        </Text>
        {caption ? <Icon of={Clock} tone="inkQuiet" size="iconSmall" /> : null}
      </Row>
      <Text kind="caption" tone="inkQuiet">
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  top: { flexGrow: 1 },
  facts: { alignSelf: 'stretch' },
  close: { columnGap: space.xxs, rowGap: 0 },
  figure: { flexGrow: 1 },
})
