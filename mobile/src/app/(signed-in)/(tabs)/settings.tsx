import type { ReactNode } from 'react'
import { SettingsScreen } from '@/features/settings'

export { ErrorBoundary } from '@/core/ui'

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />
}
