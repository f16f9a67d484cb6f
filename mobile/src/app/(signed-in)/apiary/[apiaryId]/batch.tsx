import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { BatchScreen, type Job } from '@/features/batch'

export { ErrorBoundary } from '@/core/ui'

export default function BatchRoute(): ReactNode {
  const { apiaryId, job } = useLocalSearchParams<{ apiaryId: string; job: Job }>()
  return <BatchScreen apiaryId={apiaryId} job={job} />
}
