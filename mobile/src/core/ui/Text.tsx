import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { textStyles, useColors, type Tone } from '@/core/theme'

interface Props extends TextProps {
  kind?: keyof typeof textStyles
  tone?: Tone
  centered?: boolean
  /** Takes the rest of its row. */
  grow?: boolean
}

export function Text({
  kind = 'body',
  tone = 'ink',
  centered,
  grow,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors()
  return (
    <NativeText
      {...rest}
      style={[
        textStyles[kind],
        { color: colors[tone], flexShrink: 1, minWidth: 0 },
        centered && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
    />
  )
}
