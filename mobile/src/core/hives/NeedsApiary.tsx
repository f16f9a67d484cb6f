import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { EmptyPrompt, Screen } from '@/core/ui'
import { useText } from './useText'

/** In place of a form, while the journal has no apiary for its record. */
export function NeedsApiary({ title }: { title: string }): ReactNode {
  const t = useText()
  return (
    <Screen title={title}>
      <EmptyPrompt
        icon={MapPin}
        title={t('needsApiary.title')}
        message={t('needsApiary.message')}
        action={{ label: t('needsApiary.action'), onPress: () => router.replace(routes.newApiary) }}
      />
    </Screen>
  )
}
