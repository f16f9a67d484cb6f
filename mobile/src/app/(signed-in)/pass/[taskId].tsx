import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { PassScreen } from '@/features/passes'

export { ErrorBoundary } from '@/core/ui'

export default function PassRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>()
  return <PassScreen taskId={taskId} />
}
