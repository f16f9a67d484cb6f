import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewTaskScreen } from '@/features/tasks'

export { ErrorBoundary } from '@/core/ui'

export default function NewTaskRoute(): ReactNode {
  const given = useLocalSearchParams<{ hiveId?: string; apiaryId?: string; title?: string }>()
  return <NewTaskScreen hiveId={given.hiveId} apiaryId={given.apiaryId} title={given.title} />
}
