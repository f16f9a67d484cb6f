import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { Appearance } from 'react-native'
import type { Services } from '@/core/services'

export function haptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light)
}

export const setAppearance: Services['setAppearance'] = (appearance) => {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
}
