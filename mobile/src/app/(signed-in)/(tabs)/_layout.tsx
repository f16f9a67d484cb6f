import { Tabs } from 'expo-router/js-tabs'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MapPin from 'lucide-react-native/icons/map-pin'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { Contained, HiveIcon, PillTabs, type Tab } from '@/core/ui'
import { SyncBanner } from '@/features/sync'
import { useTaskCounts } from '@/features/tasks'

export { ErrorBoundary } from '@/core/ui'

export default function TabsLayout(): ReactNode {
  const t = useCommonText()
  const { waiting } = useTaskCounts()
  const tabs: Tab[] = [
    { route: 'index', label: t('tabs.apiaries'), icon: MapPin },
    { route: 'hives', label: t('tabs.hives'), icon: HiveIcon },
    { route: 'tasks', label: t('tabs.tasks'), icon: ListChecks, waiting },
    { route: 'assistant', label: t('tabs.assistant'), icon: MessageCircle },
    { route: 'settings', label: t('tabs.settings'), icon: Settings },
  ]
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <Contained silent>
            <SyncBanner />
          </Contained>
          <PillTabs {...props} tabs={tabs} />
        </>
      )}
    />
  )
}
