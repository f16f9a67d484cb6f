import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewHiveScreen } from '@/features/hives'

export { ErrorBoundary } from '@/core/ui'

export default function NewHiveRoute(): ReactNode {
  const { apiaryId } = useLocalSearchParams<{ apiaryId?: string }>()
  return <NewHiveScreen apiaryId={apiaryId} />
}
