import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { WeighingScreen } from '@/features/winter'

export { ErrorBoundary } from '@/core/ui'

export default function WeighingRoute(): ReactNode {
  const { weighingId } = useLocalSearchParams<{ weighingId: string }>()
  return <WeighingScreen weighingId={weighingId} />
}
