import type { ReactNode } from 'react'
import { useWindowDimensions, View, type FlexStyle, type ViewProps } from 'react-native'
import { space } from '@/core/theme'

interface Props extends ViewProps {
  gap?: keyof typeof space
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the rest of its parent. */
  grow?: boolean
}

/** On less, a long German word beside an icon would break. */
const WIDTH_FOR_ICONS = 240

/** The screen's width as its text feels it: large text makes it narrow. */
export function useWidthForText(): number {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale
}

export function useHasRoomForIcons(): boolean {
  return useWidthForText() >= WIDTH_FOR_ICONS
}

export function Column({ gap = 'gap', align, justify, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  )
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="s"
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap', flexShrink: 1 }, style]}
    />
  )
}
