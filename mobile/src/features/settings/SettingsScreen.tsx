import { router } from 'expo-router'
import Import from 'lucide-react-native/icons/import'
import Scale from 'lucide-react-native/icons/scale'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { Card, MenuRow, Page, Section, TabScreen } from '@/core/ui'
import { DiagnosticsRow } from './DiagnosticsRow'
import { IntervalRow } from './IntervalRow'
import { LanguageRow } from './LanguageRow'
import { NewerSettingsNotice } from './NewerSettingsNotice'
import { ThemeRow } from './ThemeRow'
import { ThresholdsRow } from './ThresholdsRow'
import { UnitsRow } from './UnitsRow'
import { useText } from './useText'

const LINK_ICONS = {
  devices: Scale,
  export: Share,
  import: Import,
}

interface Props {
  syncRow: ReactNode
  reminderRows: ReactNode
  reports: ReactNode
  accountRows: ReactNode
}

export function SettingsScreen({ syncRow, reminderRows, reports, accountRows }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  return (
    <TabScreen title={common('tabs.settings')}>
      <Page>
        <Card flush>{syncRow}</Card>
        <NewerSettingsNotice />
        <Group title={t('groups.app')}>
          <LanguageRow />
          <UnitsRow />
          <ThemeRow />
          {reminderRows}
        </Group>
        <Group title={t('groups.beekeeping')}>
          <IntervalRow />
          <ThresholdsRow />
          <LinkRow to="devices" />
        </Group>
        <Group title={t('groups.records')}>
          <LinkRow to="export" />
          <LinkRow to="import" />
        </Group>
        {reports}
        <Group title={t('groups.help')}>
          <DiagnosticsRow />
        </Group>
        <Group title={t('groups.account')}>{accountRows}</Group>
      </Page>
    </TabScreen>
  )
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card flush>{children}</Card>
    </Section>
  )
}

function LinkRow({ to }: { to: keyof typeof LINK_ICONS }): ReactNode {
  const t = useText()
  return (
    <MenuRow
      icon={LINK_ICONS[to]}
      title={t(`links.${to}`)}
      onPress={() => router.navigate(routes[to])}
    />
  )
}
