import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import type { ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { Card, MenuRow, Section } from '@/core/ui'
import { useText } from './useText'

export function Reports(): ReactNode {
  const t = useText()
  return (
    <Section title={t('reports.title')}>
      <Card flush>
        <MenuRow
          icon={ChartColumn}
          title={t('reports.season')}
          onPress={() => router.navigate(routes.season)}
        />
        <MenuRow
          icon={ClipboardList}
          title={t('reports.register')}
          onPress={() => router.navigate(routes.register)}
        />
      </Card>
    </Section>
  )
}
