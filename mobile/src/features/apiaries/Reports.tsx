import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import type { ReactNode } from 'react'
import { hasLotsOrTakes } from '@/core/data'
import { DeclarationRow, HoneyBookRow } from '@/core/documents'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Card, MenuRow, Section } from '@/core/ui'
import { useText } from './useText'

/** The last two show once the records call for them. The season summary always leads to both. */
export function Reports({ apiaries }: { apiaries: number }): ReactNode {
  const t = useText()
  const keepsHoneyBook = useJournalQuery(['hasLotsOrTakes'], hasLotsOrTakes).data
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
        {keepsHoneyBook && <HoneyBookRow />}
        {apiaries > 1 && <DeclarationRow />}
      </Card>
    </Section>
  )
}
