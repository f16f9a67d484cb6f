import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props<Value> {
  options: { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
  /** Makes them a screen's tabs, which share its whole width. */
  asTabs?: boolean
}

/** The views of one thing, side by side in one pill. */
export function Segments<Value>({ options, value, onChange, asTabs }: Props<Value>): ReactNode {
  const colors = useColors()
  const hasLargeText = useWindowDimensions().fontScale > 1.2
  const paddingHorizontal = asTabs && !hasLargeText ? space.xxs : space.m
  const chosen = { backgroundColor: colors.selected, borderColor: colors.action }
  return (
    <View
      style={[
        styles.track,
        asTabs && styles.wide,
        { backgroundColor: colors.card, borderColor: colors.edge },
      ]}
    >
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Touchable
            key={option.label}
            role={asTabs ? 'tab' : 'button'}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { paddingHorizontal }, selected && chosen]}
          >
            <Text
              kind="label"
              tone={selected ? 'ink' : 'inkSoft'}
              numberOfLines={1}
              maxFontSizeMultiplier={asTabs ? undefined : 1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: corner.pill,
    borderWidth: size.line,
  },
  wide: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minHeight: size.touch,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    // The edge of the chosen one lies on the track's.
    margin: -size.line,
    borderRadius: corner.pill,
    borderWidth: size.line,
    borderColor: 'transparent',
  },
})
