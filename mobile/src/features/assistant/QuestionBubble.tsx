import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { corner, space, useColors } from '@/core/theme'
import { Text } from '@/core/ui'

export function QuestionBubble({ text }: { text: string }): ReactNode {
  const { selected } = useColors()
  return (
    <View style={[styles.bubble, { backgroundColor: selected }]}>
      <Text selectable>{text}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    marginLeft: space.huge,
    paddingHorizontal: space.l,
    paddingVertical: space.gap,
    borderRadius: corner.l,
  },
})
