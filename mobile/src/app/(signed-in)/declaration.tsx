import type { ReactNode } from 'react'
import { DeclarationScreen } from '@/features/declarations'

export { ErrorBoundary } from '@/core/ui'

export default function DeclarationRoute(): ReactNode {
  return <DeclarationScreen />
}
