import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { space, textStyles } from '@/core/theme'
import { Text } from '@/core/ui'

const SLOT_WIDTH = space.huge * 4

interface Props {
  /** Where the plot begins. */
  left: number
  /** Each is centred on its `x`. */
  items: { x: number; content: ReactNode }[]
}

/** A line of labels or icons along a plot. */
export function Pinned({ left, items }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  return (
    <View style={{ height: textStyles.caption.lineHeight * fontScale, overflow: 'hidden' }}>
      {items.map(({ x, content }, index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: left + x - SLOT_WIDTH / 2,
            bottom: 0,
            width: SLOT_WIDTH,
            alignItems: 'center',
          }}
        >
          {typeof content === 'string' ? (
            <Text kind="caption" tone="inkQuiet" numberOfLines={1}>
              {content}
            </Text>
          ) : (
            content
          )}
        </View>
      ))}
    </View>
  )
}
