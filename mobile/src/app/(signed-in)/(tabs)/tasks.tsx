import type { ReactNode } from 'react'
import { TasksScreen } from '@/features/tasks'

export { ErrorBoundary } from '@/core/ui'

export default function TasksRoute(): ReactNode {
  return <TasksScreen />
}
