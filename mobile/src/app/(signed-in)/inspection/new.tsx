import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewInspectionScreen } from '@/features/inspections'

export { ErrorBoundary } from '@/core/ui'

export default function NewInspectionRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <NewInspectionScreen hiveId={hiveId} />
}
