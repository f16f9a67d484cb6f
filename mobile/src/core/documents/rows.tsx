import { declarationPhrases } from '@broodbook/domain/declarations'
import { router } from 'expo-router'
import BookOpen from 'lucide-react-native/icons/book-open'
import Landmark from 'lucide-react-native/icons/landmark'
import type { ReactNode } from 'react'
import { useHoneyWording } from '@/core/honey'
import { routes } from '@/core/navigation'
import { usePreferences } from '@/core/session'
import { MenuRow } from '@/core/ui'

export function HoneyBookRow(): ReactNode {
  const { say } = useHoneyWording()
  return (
    <MenuRow
      icon={BookOpen}
      title={say('book')}
      onPress={() => router.navigate(routes.honeyBook)}
    />
  )
}

export function DeclarationRow(): ReactNode {
  const title = declarationPhrases[usePreferences().locale]('title')
  return (
    <MenuRow icon={Landmark} title={title} onPress={() => router.navigate(routes.declaration)} />
  )
}
