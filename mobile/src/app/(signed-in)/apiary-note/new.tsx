import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { NewNoteScreen } from '@/features/yardHistory'

export { ErrorBoundary } from '@/core/ui'

export default function NewApiaryNoteRoute(): ReactNode {
  return <NewNoteScreen {...useLocalSearchParams<{ apiaryId: string }>()} />
}
