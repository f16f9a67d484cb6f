import type { RatedHour } from '@broodbook/domain/weather'
import Droplets from 'lucide-react-native/icons/droplets'
import Umbrella from 'lucide-react-native/icons/umbrella'
import Wind from 'lucide-react-native/icons/wind'
import { memo, useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native'
import { useFormats } from '@/core/i18n'
import { corner, durationMs, size, space, useColors } from '@/core/theme'
import { Column, Icon, Row, Text } from '@/core/ui'
import { iconFor, toneFor } from './look'
import { useText } from './useText'
import { useWording } from './useWording'

const FILLS = { good: 'goodTint', fair: 'attentionTint', poor: 'well' } as const
const UNKNOWN = '–'

const MEASURES = [
  { key: 'precipProb', icon: Umbrella, unit: '%' },
  { key: 'windKmh', icon: Wind, unit: 'km/h' },
  { key: 'humidityPct', icon: Droplets, unit: '%' },
] as const

export function Hours({ hours }: { hours: RatedHour[] }): ReactNode {
  const formats = useFormats()
  const [scrolledBy, setScrolledBy] = useState(0)
  const firstInView = hours[scrolledBy] ?? hours[0]

  function follow({ contentOffset, contentSize }: NativeScrollEvent): void {
    setScrolledBy(Math.round((contentOffset.x / contentSize.width) * hours.length))
  }

  return (
    <Row align="flex-end" style={styles.strip}>
      <Units />
      <Column gap="xxs" grow>
        <Text kind="heading" tone="inkQuiet" aria-hidden>
          {firstInView && formats.weekday(firstInView.time)}
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={durationMs.quick}
          onScroll={({ nativeEvent }) => follow(nativeEvent)}
          contentContainerStyle={styles.hours}
        >
          {hours.map((hour) => (
            <Hour key={hour.time} hour={hour} />
          ))}
        </ScrollView>
      </Column>
    </Row>
  )
}

function Units(): ReactNode {
  return (
    <Column gap="hair" aria-hidden style={styles.units}>
      {MEASURES.map(({ key, icon, unit }) => (
        <Row key={key} gap="xxs">
          <Icon of={icon} tone="inkQuiet" size="iconSmall" />
          <Text kind="caption" tone="inkQuiet">
            {unit}
          </Text>
        </Row>
      ))}
    </Column>
  )
}

const Hour = memo(function Hour({ hour }: { hour: RatedHour }): ReactNode {
  const t = useText()
  const colors = useColors()
  const formats = useFormats()
  const say = useWording()
  const { time, tempC, rating, obstacle } = hour
  const whole = (value: number | null): string =>
    value === null ? UNKNOWN : formats.number(value, { max: 0 })
  const spoken = [
    `${formats.weekday(time)} ${formats.time(time)}`,
    rating && t(`rating.${rating}`),
    obstacle && t(`obstacle.${obstacle}`),
    tempC !== null && formats.temperature(tempC, { max: 0 }),
    ...MEASURES.map(
      ({ key, unit }) => hour[key] !== null && `${t(key)} ${whole(hour[key])} ${unit}`,
    ),
  ]

  return (
    <Column
      gap="hair"
      align="center"
      accessible
      role="img"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.hour, rating && { backgroundColor: colors[FILLS[rating]] }]}
    >
      <Text kind="caption" tone="inkSoft">
        {formats.time(time)}
      </Text>
      <Icon of={iconFor(obstacle)} tone={toneFor(rating)} />
      <Text kind="strong">{tempC === null ? UNKNOWN : `${say.degrees(tempC)}°`}</Text>
      {MEASURES.map(({ key }) => (
        <Text key={key} kind="caption" tone="inkSoft">
          {whole(hour[key])}
        </Text>
      ))}
    </Column>
  )
})

const styles = StyleSheet.create({
  strip: { paddingLeft: space.l },
  units: { paddingBottom: space.xs },
  hours: { gap: space.hair, paddingRight: space.l },
  hour: { minWidth: size.touch, padding: space.xs, borderRadius: corner.s },
})
