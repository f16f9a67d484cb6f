import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CompleteScreen } from '@/features/register'

export { ErrorBoundary } from '@/core/ui'

export default function CompleteTreatmentRoute(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId: string }>()
  return <CompleteScreen eventId={eventId} />
}
