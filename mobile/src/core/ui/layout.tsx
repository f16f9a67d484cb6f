import type { ReactNode } from 'react'
import { View, type FlexStyle, type ViewProps } from 'react-native'
import { space } from '@/core/theme'

interface Props extends ViewProps {
  gap?: keyof typeof space
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  /** Takes the rest of its parent. */
  grow?: boolean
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
