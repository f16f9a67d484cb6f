import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewTakeScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function NewTakeRoute(): ReactNode {
  return <NewTakeScreen {...useLocalSearchParams<{ hiveId: string }>()} />
}
