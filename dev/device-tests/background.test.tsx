import { setImmediate as settled } from 'node:timers/promises'
import { BackgroundTaskResult, BackgroundTaskStatus } from 'expo-background-task'
import { onWake } from '@/device/background'
import { diagnostics } from '@/device/diagnostics'
import { standIn } from './support/nativeModule'

const scheduler = standIn('ExpoBackgroundTask', () => ({
  getStatusAsync: jest.fn(async () => BackgroundTaskStatus.Available),
  registerTaskAsync: jest.fn(),
}))
const manager = standIn('ExpoTaskManager', () => ({
  isTaskRegisteredAsync: async () => false,
  notifyTaskFinishedAsync: jest.fn(),
}))

async function start(work = async () => undefined) {
  onWake(work)
  await settled()
}

async function wake() {
  manager.emit(manager.EVENT_NAME, { executionInfo: { eventId: '1', taskName: 'sync' } })
  await settled()
}

const results = () => manager.notifyTaskFinishedAsync.mock.calls.map(([, { result }]) => result)

it('asks to be woken once an hour', async () => {
  await start()

  expect(scheduler.registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 60 })
})

it('does not ask where background tasks are restricted', async () => {
  scheduler.getStatusAsync.mockResolvedValue(BackgroundTaskStatus.Restricted)

  await start()

  expect(scheduler.registerTaskAsync).not.toHaveBeenCalled()
})

it('reports a refused registration', async () => {
  scheduler.registerTaskAsync.mockRejectedValue(new Error('Permission denied'))

  await start()

  expect(await diagnostics.readDiagnostics()).toMatch(/During: background\n.*Permission denied/)
})

it('keeps the app awake until the work is done', async () => {
  let finish
  await start(() => new Promise((resolve) => (finish = resolve)))
  await wake()
  expect(results()).toEqual([])

  finish()
  await settled()

  expect(results()).toEqual([BackgroundTaskResult.Success])
})

it('reports work that fails', async () => {
  await start(() => Promise.reject(new Error('database is locked')))

  await wake()

  expect(results()).toEqual([BackgroundTaskResult.Failed])
  expect(await diagnostics.readDiagnostics()).toMatch(/During: background\n.*database is locked/)
})
