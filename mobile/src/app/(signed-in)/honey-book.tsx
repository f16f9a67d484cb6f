import type { ReactNode } from 'react'
import { HoneyBookScreen } from '@/features/honey'

export { ErrorBoundary } from '@/core/ui'

export default function HoneyBookRoute(): ReactNode {
  return <HoneyBookScreen />
}
