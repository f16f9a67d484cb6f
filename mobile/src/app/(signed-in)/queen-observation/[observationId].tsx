import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ObservationScreen } from '@/features/queens'

export { ErrorBoundary } from '@/core/ui'

export default function ObservationRoute(): ReactNode {
  const { observationId } = useLocalSearchParams<{ observationId: string }>()
  return <ObservationScreen observationId={observationId} />
}
