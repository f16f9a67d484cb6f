import type { ReactNode } from 'react'
import { ImportScreen } from '@/features/import'
import { drawRecord } from '@/features/timeline'

export { ErrorBoundary } from '@/core/ui'

export default function ImportRoute(): ReactNode {
  return <ImportScreen drawRecord={drawRecord} />
}
