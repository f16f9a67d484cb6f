import type { ReactNode } from 'react'
import { CredentialsScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function SignInRoute(): ReactNode {
  return <CredentialsScreen mode="signIn" />
}
