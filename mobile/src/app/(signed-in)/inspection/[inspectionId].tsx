import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditInspectionScreen } from '@/features/inspections'

export { ErrorBoundary } from '@/core/ui'

export default function InspectionRoute(): ReactNode {
  const { inspectionId } = useLocalSearchParams<{ inspectionId: string }>()
  return <EditInspectionScreen inspectionId={inspectionId} />
}
