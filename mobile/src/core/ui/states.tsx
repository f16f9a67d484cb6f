import { Stack } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useCommonText } from '@/core/i18n'
import { goBack } from '@/core/navigation'
import { space, useColors } from '@/core/theme'
import { EmptyPrompt } from './partial'
import { Prompt } from './Prompt'
import { ToastDock } from './ToastDock'

export function Spinner(): ReactNode {
  const t = useCommonText()
  const { inkQuiet } = useColors()
  return (
    <ActivityIndicator aria-label={t('loading')} color={inkQuiet} style={{ margin: space.wide }} />
  )
}

export function Failed({ onRetry }: { onRetry(): void }): ReactNode {
  const t = useCommonText()
  return (
    <Prompt
      icon={TriangleAlert}
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('retry'), look: 'secondary', onPress: onRetry }}
    />
  )
}

/** Stands in place of a deleted record's whole screen. */
export function Gone(): ReactNode {
  const t = useCommonText()
  return (
    <>
      {/* The header would keep the buttons of the record that has gone. */}
      <Stack.Screen options={{ headerRight: undefined }} />
      <EmptyPrompt
        icon={SearchX}
        title={t('gone.title')}
        message={t('gone.message')}
        action={{ label: t('gone.back'), look: 'secondary', onPress: goBack }}
      />
      <ToastDock />
    </>
  )
}
