import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { HiveStoresScreen } from '@/features/winter'

export { ErrorBoundary } from '@/core/ui'

export default function HiveStoresRoute(): ReactNode {
  const { hiveId } = useLocalSearchParams<{ hiveId: string }>()
  return <HiveStoresScreen hiveId={hiveId} />
}
