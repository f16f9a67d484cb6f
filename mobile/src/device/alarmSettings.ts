import Constants from 'expo-constants'
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { Platform } from 'react-native'
import type { Notifications } from '@/core/services'

const ANDROID_12 = 31

async function openAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  })
}

export function alarmSettings(): Notifications['openAlarmSettings'] {
  const restrictsAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12
  return restrictsAlarms ? openAlarmSettings : undefined
}
