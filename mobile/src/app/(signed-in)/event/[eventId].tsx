import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EventScreen } from '@/features/events'

export { ErrorBoundary } from '@/core/ui'

export default function EventRoute(): ReactNode {
  const { eventId, complete } = useLocalSearchParams<{ eventId: string; complete?: string }>()
  return <EventScreen eventId={eventId} unfolded={complete === '1'} />
}
