import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditBoxChangeScreen } from '@/features/boxes'

export { ErrorBoundary } from '@/core/ui'

export default function BoxChangeRoute(): ReactNode {
  const { changeId } = useLocalSearchParams<{ changeId: string }>()
  return <EditBoxChangeScreen changeId={changeId} />
}
