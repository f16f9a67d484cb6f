import type { ReactNode } from 'react'
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useColors } from '@/core/theme'
import { useSingleTap } from './useSingleTap'

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?(): void
  /** Counts every tap however quick, as a stepper must. */
  repeats?: boolean
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** What every control is built on. It ripples on Android, and fills while pressed elsewhere. */
export function Touchable(props: Props): ReactNode {
  const { style, children, role = 'button', onPress, repeats, ...rest } = props
  const colors = useColors()
  const press = useSingleTap(onPress, repeats)
  return (
    <Pressable
      {...rest}
      role={role}
      onPress={press}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={[styles.clipped, rest.disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && (
            <View
              style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor: colors.pressed }]}
            />
          )}
        </>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  disabled: { opacity: 0.45 },
  fill: { pointerEvents: 'none' },
})
