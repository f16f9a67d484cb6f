import * as BackgroundTask from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { diagnostics } from './diagnostics'

const TASK = 'sync'
const EVERY_MINUTES = 60

function report(error: unknown): void {
  diagnostics.reportError('background', error)
}

async function register(): Promise<void> {
  // Expo Go and the iOS simulator run no background tasks.
  const status = await BackgroundTask.getStatusAsync()
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
}

export function onWake(work: () => Promise<void>): void {
  defineTask(TASK, async () => {
    try {
      await work()
      return BackgroundTask.BackgroundTaskResult.Success
    } catch (error) {
      report(error)
      return BackgroundTask.BackgroundTaskResult.Failed
    }
  })
  register().catch(report)
}
