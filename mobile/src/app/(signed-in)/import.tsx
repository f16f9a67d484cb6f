import type { ReactNode } from 'react'
import { ImportScreen } from '@/features/import'

export { ErrorBoundary } from '@/core/ui'

export default function ImportRoute(): ReactNode {
  return <ImportScreen />
}
