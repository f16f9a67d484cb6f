import type { Both } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { View, type ViewStyle } from 'react-native'
import { corner, space, useColors } from '@/core/theme'
import { Column } from '@/core/ui'

/** This season's bar, over a thinner one for the season before. `most` fills the width. */
export function BarPair({ now, before, most }: Both<number> & { most: number }): ReactNode {
  const colors = useColors()
  const bar = (value: number, height: number, backgroundColor: string): ViewStyle => ({
    width: `${most > 0 ? (value / most) * 100 : 0}%`,
    height,
    backgroundColor,
    borderRadius: corner.pill,
  })
  return (
    <Column gap="hair" aria-hidden>
      <View style={bar(most, space.s, colors.raised)}>
        <View style={bar(now, space.s, colors.action)} />
      </View>
      <View style={[bar(before, space.xxs, colors.inkQuiet), { opacity: 0.6 }]} />
    </Column>
  )
}
