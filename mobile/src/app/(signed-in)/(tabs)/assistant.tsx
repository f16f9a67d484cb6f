import type { ReactNode } from 'react'
import { AssistantScreen } from '@/features/assistant'
import { readDailyWeights } from '@/features/devices'

export { ErrorBoundary } from '@/core/ui'

export default function AssistantRoute(): ReactNode {
  return <AssistantScreen readWeights={readDailyWeights} />
}
