import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { size as sizes, useColors, type Tone } from '@/core/theme'

interface Props {
  of: LucideIcon
  tone?: Tone
  size?: 'iconSmall' | 'icon' | 'iconLarge'
}

export function Icon({ of: Glyph, tone = 'ink', size = 'icon' }: Props): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[tone]} size={sizes[size]} />
    </View>
  )
}
