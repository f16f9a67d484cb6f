import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditCountScreen } from '@/features/varroa'

export { ErrorBoundary } from '@/core/ui'

export default function CountRoute(): ReactNode {
  const { countId } = useLocalSearchParams<{ countId: string }>()
  return <EditCountScreen countId={countId} />
}
