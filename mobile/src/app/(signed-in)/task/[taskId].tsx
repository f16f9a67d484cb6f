import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditTaskScreen } from '@/features/tasks'

export { ErrorBoundary } from '@/core/ui'

export default function TaskRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>()
  return <EditTaskScreen taskId={taskId} />
}
