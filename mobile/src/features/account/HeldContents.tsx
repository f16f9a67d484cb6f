import { dotted } from '@broodbook/domain/language'
import { router } from 'expo-router'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { hives, inspections, type Db } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { Button, Card, Section, Text } from '@/core/ui'
import { useText } from './useText'

async function countContents(db: Db): Promise<{ hives: number; inspections: number }> {
  return { hives: await db.$count(hives), inspections: await db.$count(inspections) }
}

export function HeldContents(): ReactNode {
  const t = useText()
  const { data: counts } = useJournalQuery(['held contents'], countContents)
  return (
    <Section title={t('held.contents')}>
      <Card>
        {counts && (
          <Text kind="lead">
            {dotted(
              t('held.hives', { count: counts.hives }),
              t('held.inspections', { count: counts.inspections }),
            )}
          </Text>
        )}
        <Text tone="inkSoft">{t('deletion.exportWhy')}</Text>
        <Button
          label={t('deletion.export')}
          look="secondary"
          icon={Share}
          onPress={() => router.navigate(routes.heldExport)}
        />
      </Card>
    </Section>
  )
}
