import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { LotScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function LotRoute(): ReactNode {
  return <LotScreen {...useLocalSearchParams<{ lotId: string }>()} />
}
