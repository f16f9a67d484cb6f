import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditHiveScreen } from '@/features/hives'

export { ErrorBoundary } from '@/core/ui'

export default function EditHiveRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <EditHiveScreen hiveId={hiveId} />
}
