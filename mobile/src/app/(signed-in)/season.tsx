import type { ReactNode } from 'react'
import { SeasonScreen } from '@/features/season'

export { ErrorBoundary } from '@/core/ui'

export default function SeasonRoute(): ReactNode {
  return <SeasonScreen />
}
