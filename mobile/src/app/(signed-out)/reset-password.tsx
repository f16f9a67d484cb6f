import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { ResetScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function ResetPasswordRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>()
  return <ResetScreen email={email} />
}
