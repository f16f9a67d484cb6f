import type { ReactNode } from 'react'
import { ChangePasswordScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function ChangePasswordRoute(): ReactNode {
  return <ChangePasswordScreen />
}
