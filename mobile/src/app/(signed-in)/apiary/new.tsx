import type { ReactNode } from 'react'
import { ApiaryForm } from '@/features/apiaries'

export { ErrorBoundary } from '@/core/ui'

export default function NewApiaryRoute(): ReactNode {
  return <ApiaryForm />
}
