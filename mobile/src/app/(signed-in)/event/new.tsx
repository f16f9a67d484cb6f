import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewEventScreen } from '@/features/events'

export { ErrorBoundary } from '@/core/ui'

export default function NewEventRoute(): ReactNode {
  const { hiveId, kind } = useLocalSearchParams<{ hiveId: string; kind?: string }>()
  return <NewEventScreen hiveId={hiveId} kind={kind} />
}
