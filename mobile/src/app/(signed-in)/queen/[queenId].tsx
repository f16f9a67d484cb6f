import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { QueenScreen } from '@/features/queens'

export { ErrorBoundary } from '@/core/ui'

export default function QueenRoute(): ReactNode {
  const { queenId } = useLocalSearchParams<{ queenId: string }>()
  return <QueenScreen queenId={queenId} />
}
