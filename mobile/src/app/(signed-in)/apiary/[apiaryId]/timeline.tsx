import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { YardTimelineScreen } from '@/features/yardHistory'

export { ErrorBoundary } from '@/core/ui'

export default function ApiaryTimelineRoute(): ReactNode {
  return <YardTimelineScreen {...useLocalSearchParams<{ apiaryId: string }>()} />
}
