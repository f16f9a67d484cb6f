import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditTakeScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function TakeRoute(): ReactNode {
  return <EditTakeScreen {...useLocalSearchParams<{ takeId: string }>()} />
}
