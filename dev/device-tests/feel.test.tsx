import { Appearance } from 'react-native'
import { haptic, setAppearance } from '@/device/feel'
import { standIn } from './support/nativeModule'

const haptics = standIn('ExpoHaptics', () => ({ impactAsync: jest.fn() }))

it('taps lightly, and does not fail on a phone that cannot', () => {
  haptics.impactAsync.mockRejectedValue(new Error('No vibrator'))

  haptic()

  expect(haptics.impactAsync).toHaveBeenCalledWith('light')
})

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('gives the appearance %s to the system as %s', (appearance, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue()

  setAppearance(appearance)

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme)
})
