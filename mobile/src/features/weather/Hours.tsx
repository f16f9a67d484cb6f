import type { RatedHour } from '@broodbook/domain/weather'
import { useRef, useState, type ReactNode } from 'react'
import {
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native'
import { useFormats } from '@/core/i18n'
import { durationMs, space } from '@/core/theme'
import { Column, Icon, Row, Text } from '@/core/ui'
import { Hour } from './Hour'
import { useMeasures } from './useMeasures'

/** The data's licence asks for this beside it. */
const SOURCE = 'Open-Meteo.com, CC BY 4.0'

/** The hours that lie ahead. At night it opens on the next morning. */
export function Hours({ hours, inFull }: { hours: RatedHour[]; inFull: boolean }): ReactNode {
  const formats = useFormats()
  const strip = useRef<ScrollView>(null)
  const [scrolledBy, setScrolledBy] = useState<number>()
  const firstLight = hours.find(({ isDay }) => isDay) ?? hours[0]
  const firstInView = scrolledBy === undefined ? firstLight : (hours[scrolledBy] ?? hours[0])

  function follow({ contentOffset, contentSize }: NativeScrollEvent): void {
    setScrolledBy(Math.round((contentOffset.x / contentSize.width) * hours.length))
  }

  function openAt({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledBy === undefined)
      strip.current?.scrollTo({ x: nativeEvent.layout.x, animated: false })
  }

  return (
    <Column gap="xs">
      <Row align="flex-end" style={styles.strip}>
        {inFull && <Units />}
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={durationMs.quick}
          onScroll={({ nativeEvent }) => follow(nativeEvent)}
          contentContainerStyle={styles.hours}
        >
          {hours.map((hour) => (
            <Hour
              key={hour.time}
              hour={hour}
              inFull={inFull}
              onLayout={hour === firstLight ? openAt : undefined}
            />
          ))}
        </ScrollView>
      </Row>
      <Row justify="space-between" style={styles.caption} wrap>
        <Text kind="caption" tone="inkSoft" aria-hidden>
          {firstInView && formats.day(firstInView.time)}
        </Text>
        <Text kind="caption" tone="inkQuiet">
          {SOURCE}
        </Text>
      </Row>
    </Column>
  )
}

function Units(): ReactNode {
  return (
    <Column gap="hair" aria-hidden style={styles.units}>
      {useMeasures().map(({ label, icon, unit }) => (
        <Row key={label} gap="xxs">
          <Icon of={icon} tone="inkQuiet" size="iconSmall" />
          <Text kind="caption" tone="inkQuiet">
            {unit}
          </Text>
        </Row>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.l },
  units: { paddingBottom: space.xxs },
  hours: { gap: space.hair, paddingRight: space.l },
  caption: { rowGap: 0, paddingHorizontal: space.l },
})
