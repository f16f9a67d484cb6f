import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { SplitScreen } from '@/features/events'

export { ErrorBoundary } from '@/core/ui'

export default function SplitRoute(): ReactNode {
  const { hiveId, at } = useLocalSearchParams<{ hiveId: string; at?: string }>()
  return <SplitScreen hiveId={hiveId} at={at} />
}
