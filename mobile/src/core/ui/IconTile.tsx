import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { corner, space, useColors } from '@/core/theme'
import { Icon } from './Icon'

export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  const { raised } = useColors()
  return (
    <View style={{ backgroundColor: raised, borderRadius: corner.m, padding: space.gap }}>
      <Icon of={icon} tone="inkSoft" />
    </View>
  )
}
