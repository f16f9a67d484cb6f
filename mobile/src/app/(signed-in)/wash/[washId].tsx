import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditWashScreen } from '@/features/mites'

export { ErrorBoundary } from '@/core/ui'

export default function WashRoute(): ReactNode {
  const { washId } = useLocalSearchParams<{ washId: string }>()
  return <EditWashScreen washId={washId} />
}
