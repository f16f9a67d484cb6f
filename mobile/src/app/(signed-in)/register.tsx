import type { ReactNode } from 'react'
import { RegisterScreen } from '@/features/register'

export { ErrorBoundary } from '@/core/ui'

export default function RegisterRoute(): ReactNode {
  return <RegisterScreen />
}
