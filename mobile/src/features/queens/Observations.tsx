import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { openRecord, routes } from '@/core/navigation'
import { SyncChip } from '@/core/records'
import { useJournalQuery } from '@/core/session'
import { Button, Card, Column, Loaded, Section, Text } from '@/core/ui'
import { readObservations } from './queries'
import { useText } from './useText'

export function Observations({ queenId }: { queenId: string }): ReactNode {
  const t = useText()
  const format = useFormats()
  const query = useJournalQuery(['queenObservations', queenId], (db) =>
    readObservations(db, queenId),
  )
  return (
    <Section title={t('observation.list')}>
      <Loaded query={query}>
        {(observations) =>
          observations.map(({ id, date, text }) => (
            <Card key={id} onPress={() => openRecord({ type: 'queenObservation', id })}>
              <Column gap="hair" align="flex-start">
                <Text kind="caption" tone="inkQuiet">
                  {format.day(date)}
                </Text>
                <Text numberOfLines={4}>{text}</Text>
                <SyncChip id={id} />
              </Column>
            </Card>
          ))
        }
      </Loaded>
      <Button
        label={t('observation.add')}
        icon={Plus}
        look="secondary"
        onPress={() => router.navigate(routes.newQueenObservation(queenId))}
      />
    </Section>
  )
}
