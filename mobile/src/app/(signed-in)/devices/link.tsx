import type { ReactNode } from 'react'
import { LinkScreen } from '@/features/devices'

export { ErrorBoundary } from '@/core/ui'

export default function LinkRoute(): ReactNode {
  return <LinkScreen />
}
