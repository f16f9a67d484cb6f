import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { BatchScreen, type BatchLink } from '@/features/batch'

export { ErrorBoundary } from '@/core/ui'

export default function BatchRoute(): ReactNode {
  return <BatchScreen {...useLocalSearchParams<BatchLink>()} />
}
