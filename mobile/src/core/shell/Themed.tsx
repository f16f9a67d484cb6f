import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useServices } from '@/core/services'
import type { Settings } from '@/core/settings'
import { dark, light, PaletteContext } from '@/core/theme'

interface Props {
  appearance: Settings['appearance']
  children: ReactNode
}

export function Themed({ appearance, children }: Props): ReactNode {
  const { setAppearance } = useServices()
  const system = useColorScheme()
  const isDark = (appearance === 'system' ? system : appearance) === 'dark'
  const palette = isDark ? dark : light

  useEffect(() => setAppearance(appearance), [setAppearance, appearance])

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        {children}
      </GestureHandlerRootView>
    </PaletteContext>
  )
}
