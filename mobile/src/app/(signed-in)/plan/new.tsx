import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewPlanScreen } from '@/features/raising'

export { ErrorBoundary } from '@/core/ui'

export default function NewPlanRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <NewPlanScreen hiveId={hiveId} />
}
