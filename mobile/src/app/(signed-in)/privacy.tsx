import type { ReactNode } from 'react'
import { PrivacyScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function PrivacyRoute(): ReactNode {
  return <PrivacyScreen />
}
