import { TABLE_COLUMNS } from '@broodbook/domain/figures'
import { compact } from 'es-toolkit/array/compact'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Row, Text, Tick, Touchable } from '@/core/ui'
import { useShownFigure } from './useShownFigure'
import type { TableShape } from './useTableShape'
import { useText } from './useText'
import type { YardHive } from './useYard'

interface Props {
  hive: YardHive
  shape: TableShape
  isLast: boolean
  checked?: boolean
  onPress(): void
}

export function TableRow({ hive, shape, isLast, checked, onPress }: Props): ReactNode {
  const t = useText()
  const colors = useColors()
  const show = useShownFigure()
  const needsAttention = hive.reasons.length > 0
  const figures = TABLE_COLUMNS.map((column) => show(hive, column))
  const spoken = [
    hive.name,
    shape.namesApiary && hive.apiaryName,
    ...figures.map((figure) => figure.spoken),
    needsAttention && t('needsAttention'),
  ]

  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={compact(spoken).join(', ')}
      onPress={onPress}
      style={[
        shape.row,
        styles.row,
        isLast && styles.last,
        { backgroundColor: checked ? colors.selected : colors.card, borderColor: colors.page },
      ]}
    >
      {needsAttention && <View style={[styles.edge, { backgroundColor: colors.attentionEdge }]} />}
      <Row gap="xxs" style={shape.name}>
        {checked !== undefined && <Tick checked={checked} />}
        <View style={shape.isStacked ? styles.namesInLine : styles.names}>
          <Text kind="strong">{hive.name}</Text>
          {shape.namesApiary && (
            <Text kind="caption" tone="inkQuiet" numberOfLines={1}>
              {hive.apiaryName}
            </Text>
          )}
        </View>
      </Row>
      {figures.map(({ label, text, tone, caption }) => (
        <View key={label} style={shape.cell}>
          <Text kind={tone === 'attention' ? 'strong' : 'body'} tone={tone}>
            {text}
          </Text>
          {caption ? (
            <Text kind="caption" tone="inkQuiet">
              {caption}
            </Text>
          ) : null}
          {shape.wraps && (
            <Text kind="caption" tone="inkQuiet" numberOfLines={1}>
              {label}
            </Text>
          )}
        </View>
      ))}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xxs, borderTopWidth: size.line },
  last: { borderBottomLeftRadius: corner.l, borderBottomRightRadius: corner.l },
  edge: { position: 'absolute', left: 0, top: 0, bottom: 0, width: space.xxs },
  names: { flex: 1 },
  namesInLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.s,
  },
})
