import { router } from 'expo-router'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Pill } from '@/core/ui'
import { useText } from './useText'

export function AskButton({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  return (
    <Pill
      icon={MessageCircle}
      label={t('askAbout')}
      onPress={() => router.dismissTo(routes.askAbout(hiveId))}
    />
  )
}
