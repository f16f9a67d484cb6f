import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewQueenScreen } from '@/features/queens'

export { ErrorBoundary } from '@/core/ui'

export default function NewQueenRoute(): ReactNode {
  const { hiveId, requeen } = useLocalSearchParams<{ hiveId: string; requeen?: string }>()
  return <NewQueenScreen hiveId={hiveId} asEvent={requeen === '1'} />
}
