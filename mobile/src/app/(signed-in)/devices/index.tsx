import type { ReactNode } from 'react'
import { DevicesScreen } from '@/features/devices'

export { ErrorBoundary } from '@/core/ui'

export default function DevicesRoute(): ReactNode {
  return <DevicesScreen />
}
