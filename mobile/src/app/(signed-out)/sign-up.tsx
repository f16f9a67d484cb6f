import type { ReactNode } from 'react'
import { CredentialsScreen } from '@/features/account'

export { ErrorBoundary } from '@/core/ui'

export default function SignUpRoute(): ReactNode {
  return <CredentialsScreen mode="signUp" />
}
