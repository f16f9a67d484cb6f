import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewCountScreen } from '@/features/varroa'

export { ErrorBoundary } from '@/core/ui'

export default function NewCountRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <NewCountScreen hiveId={hiveId} />
}
