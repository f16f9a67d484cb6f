import type { Href } from 'expo-router'
import { routes } from '@/core/navigation'

// A notification holds its screen as text, and waits on the phone through upgrades of the app.

const ONE_TASK = '/task/'
export const ALL_TASKS = '/tasks'

export function pathOfTask(taskId: string): string {
  return ONE_TASK + taskId
}

export function routeOfPath(path: string): Href {
  return path.startsWith(ONE_TASK) ? routes.task(path.slice(ONE_TASK.length)) : routes.tasks
}
