import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewBoxChangeScreen } from '@/features/boxes'

export { ErrorBoundary } from '@/core/ui'

export default function NewBoxChangeRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <NewBoxChangeScreen hiveId={hiveId} />
}
