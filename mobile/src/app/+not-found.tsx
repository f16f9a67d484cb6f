import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'

export default function NotFoundRoute(): ReactNode {
  return <Redirect href={routes.home} />
}
