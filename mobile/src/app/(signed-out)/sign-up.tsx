import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { CredentialsScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function SignUpRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>()
  return <CredentialsScreen mode="signUp" email={email} />
}
