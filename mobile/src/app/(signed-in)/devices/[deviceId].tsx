import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { AssignScreen } from '@/features/devices'

export { ErrorBoundary } from '@/core/ui'

export default function DeviceRoute(): ReactNode {
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>()
  return <AssignScreen deviceId={deviceId} />
}
