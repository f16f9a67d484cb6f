import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditLotScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function EditLotRoute(): ReactNode {
  return <EditLotScreen {...useLocalSearchParams<{ lotId: string }>()} />
}
