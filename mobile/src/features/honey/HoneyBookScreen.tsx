import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { readSeasons } from '@/core/data'
import { EVENT_ICONS } from '@/core/events'
import { useHoneyText, useHoneyWording } from '@/core/honey'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { EmptyPrompt, Loaded, Page, Screen } from '@/core/ui'
import { SeasonBook } from './SeasonBook'

export function HoneyBookScreen(): ReactNode {
  const t = useHoneyText()
  const { say } = useHoneyWording()
  const today = useToday()
  const query = useJournalQuery(['seasons', today], (db) => readSeasons(db, today))
  const [newest, ...earlier] = query.data?.map(({ now }) => now) ?? []
  const nothing = (
    <EmptyPrompt
      icon={EVENT_ICONS.harvest}
      title={t('book.empty.title')}
      message={t('book.empty.message')}
      action={{ label: t('book.empty.action'), onPress: () => router.dismissTo(routes.hives()) }}
    />
  )
  if (newest) return <SeasonBook newest={newest} earlier={earlier} nothing={nothing} />
  return (
    <Screen title={say('book')}>
      <Page syncs>
        <Loaded query={query}>{() => nothing}</Loaded>
      </Page>
    </Screen>
  )
}
