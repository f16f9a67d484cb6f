import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditPlanScreen } from '@/features/raising'

export { ErrorBoundary } from '@/core/ui'

export default function PlanRoute(): ReactNode {
  const { planId } = useLocalSearchParams<{ planId: string }>()
  return <EditPlanScreen planId={planId} />
}
