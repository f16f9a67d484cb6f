import { DarkTheme, DefaultTheme, type NativeStackNavigationOptions } from 'expo-router'
import { useMemo } from 'react'
import { dark, useColors } from '@/core/theme'

export function useNavigationTheme(): typeof DefaultTheme {
  const palette = useColors()
  return useMemo(() => {
    const base = palette === dark ? DarkTheme : DefaultTheme
    const { page, ink } = palette
    return {
      ...base,
      colors: { ...base.colors, background: page, card: page, text: ink, primary: ink },
    }
  }, [palette])
}

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Until a screen has loaded and names itself, the header would show its route's file name.
  title: '',
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  // From iOS 26 a swipe anywhere would go back, even one along a chart or a task.
  fullScreenGestureEnabled: false,
}
