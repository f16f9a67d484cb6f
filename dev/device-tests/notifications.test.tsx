import { setImmediate as settled } from 'node:timers/promises'
import { AndroidImportance } from 'expo-notifications'
import { Platform } from 'react-native'
import { diagnostics } from '@/device/diagnostics'
import { notifications } from '@/device/notifications'
import { standIn } from './support/nativeModule'

const AT = new Date('2040-05-01T08:00:00Z')
const FEED = { id: 'feed', at: AT, title: 'Feed', body: 'H1', path: '/task/1' }
const isAndroid = Platform.OS === 'android'

const permissions = standIn('ExpoNotificationPermissionsModule', () => ({
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
}))
const channels = standIn('ExpoNotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}))
const scheduler = standIn('ExpoNotificationScheduler', () => {
  const waiting = new Map()
  return {
    waiting,
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      waiting.set(identifier, { identifier, content, trigger }),
    getAllScheduledNotificationsAsync: async () => [...waiting.values()],
    cancelScheduledNotificationAsync: async (identifier) => waiting.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => waiting.clear(),
  }
})
const taps = standIn('ExpoNotificationsEmitter', () => ({
  last: null,
  getLastNotificationResponse: () => taps.last,
  clearLastNotificationResponse: () => (taps.last = null),
}))
const presenter = standIn('ExpoNotificationPresenter', () => ({
  dismissAllNotificationsAsync: jest.fn(),
}))
const handler = standIn('ExpoNotificationsHandlerModule', () => ({
  handleNotificationAsync: jest.fn(),
}))

const about = (data) => ({ id: '1', notification: { request: { content: { data } } } })
const tap = (data) => taps.emit('onDidReceiveNotificationResponse', about(data))

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'unasked'],
  ['denied', true, 'unasked'],
  ['denied', false, 'denied'],
])('reads the permission %s (can ask again: %s) as %s', async (status, canAskAgain, expected) => {
  permissions.getPermissionsAsync.mockResolvedValue({ status, canAskAgain })

  expect(await notifications.permission()).toBe(expected)
})

it('takes one refusal for a denial, though the system would ask again', async () => {
  await notifications.askPermission()

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1)
  expect(await notifications.permission()).toBe('denied')
})

it('sets up a channel only on Android', async () => {
  await notifications.setUpChannel('Task reminders')

  const channel = ['reminders', { name: 'Task reminders', importance: AndroidImportance.HIGH }]
  expect(channels.setNotificationChannelAsync.mock.calls).toEqual(isAndroid ? [channel] : [])
})

it('goes on without a channel that is refused, and keeps the cause', async () => {
  channels.setNotificationChannelAsync.mockRejectedValue(new Error('null cannot be cast'))

  await notifications.setUpChannel('Task reminders')

  expect((await diagnostics.readDiagnostics()).includes('During: reminders')).toBe(isAndroid)
})

it('schedules for the instant, with a sound and the screen to open', async () => {
  await notifications.schedule(FEED)

  expect(scheduler.waiting.get('feed')).toMatchObject({
    content: { title: 'Feed', body: 'H1', sound: true, data: { path: '/task/1' } },
    trigger: { type: 'date', timestamp: AT.getTime(), channelId: 'reminders' },
  })
})

it('cancels one reminder and lists the other', async () => {
  await notifications.schedule(FEED)
  await notifications.schedule({ ...FEED, id: 'weigh' })

  await notifications.cancel('feed')

  expect(await notifications.scheduledIds()).toEqual(['weigh'])
})

it('clears what waits, what is shown, and the last tap', async () => {
  await notifications.schedule(FEED)
  taps.last = about({ path: '/task/1' })

  await notifications.clear()

  expect([await notifications.scheduledIds(), taps.last]).toEqual([[], null])
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled()
})

it('shows a reminder while the app is open', async () => {
  handler.emit('onHandleNotification', about({}))
  await settled()

  expect(handler.handleNotificationAsync.mock.lastCall).toMatchObject([
    '1',
    { shouldShowBanner: true, shouldPlaySound: true },
  ])
})

it('reports the tap that started the app, once', () => {
  const listener = jest.fn()
  taps.last = about({ path: '/task/1' })

  notifications.onTap(listener)()
  notifications.onTap(listener)()

  expect(listener.mock.calls).toEqual([['/task/1']])
})

it('reports each tap that names a screen, until it is stopped', () => {
  const listener = jest.fn()
  const stop = notifications.onTap(listener)

  tap({ path: '/tasks' })
  tap({})
  stop()
  tap({ path: '/task/2' })

  expect(listener.mock.calls).toEqual([['/tasks']])
})
