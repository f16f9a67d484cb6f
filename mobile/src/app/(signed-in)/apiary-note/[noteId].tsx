import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { EditNoteScreen } from '@/features/yardHistory'

export { ErrorBoundary } from '@/core/ui'

export default function ApiaryNoteRoute(): ReactNode {
  return <EditNoteScreen {...useLocalSearchParams<{ noteId: string }>()} />
}
