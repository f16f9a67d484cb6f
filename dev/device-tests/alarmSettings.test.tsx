import { Platform } from 'react-native'
import { alarmSettings } from '@/device/alarmSettings'
import { standIn } from './support/nativeModule'

const launcher = standIn('ExpoIntentLauncher', () => ({ startActivity: jest.fn() }))

function onVersion(version: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version)
  return alarmSettings()
}

it('has none before Android 12', () => {
  expect(onVersion(30)).toBeUndefined()
})

it('opens the app’s own from Android 12 on, and never on iOS', async () => {
  await onVersion(31)?.()

  const intent = [
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:org.example.bees' },
  ]
  expect(launcher.startActivity.mock.calls).toEqual(Platform.OS === 'android' ? [intent] : [])
})
