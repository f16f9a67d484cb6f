import type { ReactNode } from 'react'
import { DeleteAccountScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function DeleteAccountRoute(): ReactNode {
  return <DeleteAccountScreen />
}
