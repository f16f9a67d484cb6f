import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewWashScreen } from '@/features/mites'

export { ErrorBoundary } from '@/core/ui'

export default function NewWashRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <NewWashScreen hiveId={hiveId} />
}
