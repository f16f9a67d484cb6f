import type { ReactNode } from 'react'
import { HeldJournalScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function HeldJournalRoute(): ReactNode {
  return <HeldJournalScreen />
}
