import type { ReactNode } from 'react'
import { SyncScreen } from '@/features/sync'

export { ErrorBoundary } from '@/core/ui'

export default function SyncRoute(): ReactNode {
  return <SyncScreen />
}
