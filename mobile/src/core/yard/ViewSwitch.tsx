import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, size, space, useColors } from '@/core/theme'
import { Text, Touchable } from '@/core/ui'
import { useText } from './useText'
import type { Yard } from './useYard'

export function ViewSwitch({ yard, usual }: { yard: Yard; usual: 'tiles' | 'list' }): ReactNode {
  const t = useText()
  const colors = useColors()
  return (
    <View style={[styles.track, { borderColor: colors.edge }]}>
      {[false, true].map((isTable) => {
        const selected = isTable === yard.isTable
        const label = t(`view.${isTable ? 'table' : usual}`)
        return (
          <Touchable
            key={label}
            aria-selected={selected}
            onPress={() => yard.showTable(isTable)}
            style={[styles.half, { backgroundColor: selected ? colors.selected : colors.card }]}
          >
            <Text
              kind="label"
              tone={selected ? 'ink' : 'inkSoft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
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
    overflow: 'hidden',
  },
  half: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.l },
})
