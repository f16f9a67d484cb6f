import type { RatedHour } from '@broodbook/domain/weather'
import { memo, type ReactNode } from 'react'
import { StyleSheet, type LayoutChangeEvent } from 'react-native'
import { useFormats } from '@/core/i18n'
import { corner, size, space, useColors } from '@/core/theme'
import { Column, Icon, Text } from '@/core/ui'
import { iconFor, toneFor } from './look'
import { useMeasures } from './useMeasures'
import { useText } from './useText'
import { useWording } from './useWording'

const FILLS = { good: 'goodTint', fair: 'attentionTint', poor: 'well' } as const
const UNKNOWN = '–'

interface Props {
  hour: RatedHour
  /** With rain, wind and humidity. */
  inFull: boolean
  onLayout?(event: LayoutChangeEvent): void
}

export const Hour = memo(function Hour({ hour, inFull, onLayout }: Props): ReactNode {
  const t = useText()
  const colors = useColors()
  const formats = useFormats()
  const say = useWording()
  const { time, tempC, rating, obstacle } = hour
  const measures = useMeasures().map((measure) => ({ ...measure, text: measure.textOf(hour) }))
  const spoken = [
    `${formats.weekday(time)} ${formats.time(time)}`,
    rating && t(`rating.${rating}`),
    obstacle && t(`obstacle.${obstacle}`),
    tempC !== null && formats.temperature(tempC, { max: 0 }),
    ...measures.map(({ label, text, unit }) => text && `${label} ${text} ${unit}`),
  ]

  return (
    <Column
      gap="hair"
      align="center"
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      onLayout={onLayout}
      style={[styles.hour, rating && { backgroundColor: colors[FILLS[rating]] }]}
    >
      <Text kind="caption" tone="inkSoft">
        {formats.hour(time)}
      </Text>
      <Icon of={iconFor(obstacle)} tone={toneFor(rating)} size="iconSmall" />
      <Text kind="strong">{tempC === null ? UNKNOWN : `${say.degrees(tempC)}°`}</Text>
      {inFull &&
        measures.map(({ label, text }) => (
          <Text key={label} kind="caption" tone="inkSoft">
            {text ?? UNKNOWN}
          </Text>
        ))}
    </Column>
  )
})

const styles = StyleSheet.create({
  hour: { minWidth: size.touch, padding: space.xxs, borderRadius: corner.s },
})
