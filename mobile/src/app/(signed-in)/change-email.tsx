import type { ReactNode } from 'react'
import { ChangeEmailScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function ChangeEmailRoute(): ReactNode {
  return <ChangeEmailScreen />
}
