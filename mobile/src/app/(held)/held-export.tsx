import type { ReactNode } from 'react'
import { ExportScreen } from '@/features/export'

export { ErrorBoundary } from '@/core/ui'

export default function HeldExportRoute(): ReactNode {
  return <ExportScreen />
}
