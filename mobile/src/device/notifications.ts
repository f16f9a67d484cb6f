import * as Expo from 'expo-notifications'
import { Platform } from 'react-native'
import type { Notifications, Permission } from '@/core/services'

const CHANNEL = 'reminders'

// Without a handler nothing shows while the app is open, and Android shows no silent banner.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

function toPermission({ granted, canAskAgain }: Expo.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted'
  return canAskAgain ? 'unasked' : 'denied'
}

export const notifications: Notifications = {
  permission: async () => toPermission(await Expo.getPermissionsAsync()),
  async askPermission(name) {
    if (Platform.OS === 'android') {
      await Expo.setNotificationChannelAsync(CHANNEL, {
        name,
        importance: Expo.AndroidImportance.HIGH,
      })
    }
    return (await Expo.requestPermissionsAsync()).granted ? 'granted' : 'denied'
  },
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
