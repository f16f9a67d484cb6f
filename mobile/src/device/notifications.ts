import AsyncStorage from '@react-native-async-storage/async-storage'
import * as Expo from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { Notifications } from '@/core/services'
import { alarmSettings } from './alarmSettings'
import { diagnostics } from './diagnostics'

const CHANNEL = 'reminders'
const ASKED_KEY = 'askedForNotifications'

// Without a handler nothing shows while the app is open, and Android shows no silent banner.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

export const notifications: Notifications = {
  async setUpChannel(name) {
    if (Platform.OS !== 'android') return
    // This fails in Expo Go. A reminder with no channel goes to the library's own.
    await Expo.setNotificationChannelAsync(CHANNEL, {
      name,
      importance: Expo.AndroidImportance.HIGH,
    }).catch((error: unknown) => diagnostics.reportError('reminders', error))
  },
  async permission() {
    const { status, canAskAgain } = await Expo.getPermissionsAsync()
    if (status === Expo.PermissionStatus.GRANTED) return 'granted'
    // Android 13 answers the same before the first prompt as after one refusal.
    return canAskAgain && (await AsyncStorage.getItem(ASKED_KEY)) === null ? 'unasked' : 'denied'
  },
  async askPermission() {
    await Expo.requestPermissionsAsync()
    await AsyncStorage.setItem(ASKED_KEY, 'true')
  },
  openSettings: () => Linking.openSettings(),
  openAlarmSettings: alarmSettings(),
  scheduledIds: async () =>
    (await Expo.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  async schedule({ id, at, title, body, path }) {
    await Expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    })
  },
  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),
  async clear() {
    await Expo.cancelAllScheduledNotificationsAsync()
    await Expo.dismissAllNotificationsAsync()
    Expo.clearLastNotificationResponse()
  },
  onTap(listener) {
    function report(response: Expo.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path
      if (typeof path !== 'string') return
      Expo.clearLastNotificationResponse()
      listener(path)
    }
    report(Expo.getLastNotificationResponse())
    const subscription = Expo.addNotificationResponseReceivedListener(report)
    return () => subscription.remove()
  },
}
