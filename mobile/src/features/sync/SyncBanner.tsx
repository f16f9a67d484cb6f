import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { size, space, useColors } from '@/core/theme'
import { Column, Icon, Text, Touchable } from '@/core/ui'
import { openSync } from './openSync'
import { useStanding } from './useStanding'

/** It is always in view, so it must leave large text some room for the page. */
const LARGEST_TEXT = 1.3

export function SyncBanner(): ReactNode {
  const colors = useColors()
  const standing = useStanding()
  if (!standing || standing.allIsWell) return null

  const { icon, status, headline, gap, waiting } = standing
  const tone = status ?? 'inkSoft'
  const backgroundColor = status ? colors[`${status}Tint`] : colors.raised
  return (
    <Touchable onPress={openSync} style={[styles.banner, { backgroundColor }]}>
      <Icon of={icon} tone={tone} />
      <Column gap="hair" grow>
        <Text kind="label" tone={tone} maxFontSizeMultiplier={LARGEST_TEXT}>
          {headline}
        </Text>
        {gap !== null && (
          <Text kind="caption" tone="attention" maxFontSizeMultiplier={LARGEST_TEXT}>
            {gap}
          </Text>
        )}
        {waiting !== null && (
          <Text kind="caption" tone="inkQuiet" maxFontSizeMultiplier={LARGEST_TEXT}>
            {waiting}
          </Text>
        )}
      </Column>
      <Icon of={ChevronRight} tone={tone} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
})
