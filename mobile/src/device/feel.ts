import { noop } from 'es-toolkit/function/noop'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { Appearance } from 'react-native'
import type { Services } from '@/core/services'

export function haptic(): void {
  // A phone that cannot vibrate has no fault to report.
  impactAsync(ImpactFeedbackStyle.Light).catch(noop)
}

export const setAppearance: Services['setAppearance'] = (appearance) => {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance)
}
