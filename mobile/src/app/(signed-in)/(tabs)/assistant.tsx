import type { ReactNode } from 'react'
import { AssistantScreen } from '@/features/assistant'

export { ErrorBoundary } from '@/core/ui'

export default function AssistantRoute(): ReactNode {
  return <AssistantScreen readWeights={async () => []} />
}
