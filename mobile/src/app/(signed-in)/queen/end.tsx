import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EndQueenScreen } from '@/features/queens'

export { ErrorBoundary } from '@/core/ui'

export default function EndQueenRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <EndQueenScreen hiveId={hiveId} />
}
