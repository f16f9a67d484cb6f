import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewLotScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function NewLotRoute(): ReactNode {
  return <NewLotScreen {...useLocalSearchParams<{ since?: string }>()} />
}
