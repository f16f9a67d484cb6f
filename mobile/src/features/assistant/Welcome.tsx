import { SUGGESTIONS, type Suggestion } from '@broodbook/domain/assistant'
import { router } from 'expo-router'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import type { ReactNode } from 'react'
import { hives } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { EmptyPrompt, Loaded, Page, Section, Text } from '@/core/ui'
import { SuggestionList } from './Suggestions'
import { useText } from './useText'

export function Welcome({ onPick }: { onPick(name: Suggestion): void }): ReactNode {
  const t = useText()
  const hiveCount = useJournalQuery(['assistant', 'hiveCount'], async (db) => db.$count(hives))
  return (
    <Page>
      <Loaded query={hiveCount}>
        {(count) =>
          count > 0 ? (
            <>
              <Text tone="inkSoft">{t('welcome')}</Text>
              <Section title={t('suggested')}>
                <SuggestionList names={SUGGESTIONS} onPick={onPick} />
              </Section>
            </>
          ) : (
            <EmptyPrompt
              icon={MessageCircle}
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.navigate(routes.home) }}
            />
          )
        }
      </Loaded>
    </Page>
  )
}
