import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewObservationScreen } from '@/features/queens'

export { ErrorBoundary } from '@/core/ui'

export default function NewObservationRoute(): ReactNode {
  const { queenId } = useLocalSearchParams<{ queenId: string }>()
  return <NewObservationScreen queenId={queenId} />
}
