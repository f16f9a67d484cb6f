import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { size, useColors } from '@/core/theme'

/** Shows whether its card or row is selected. A tick is filled solid, so that it reads in the sun. */
export function Tick({ checked }: { checked: boolean }): ReactNode {
  const { action, onAction, inkQuiet } = useColors()
  return (
    <View aria-hidden>
      {checked ? (
        <CircleCheck size={size.iconLarge} color={onAction} fill={action} />
      ) : (
        <Circle size={size.iconLarge} color={inkQuiet} strokeWidth={size.edge} />
      )}
    </View>
  )
}
