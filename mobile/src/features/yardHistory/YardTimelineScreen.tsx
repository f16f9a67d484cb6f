import { describeHoney } from '@broodbook/domain/honey'
import type { YardEntry, YardSeason } from '@broodbook/domain/yardHistory'
import { keepPreviousData } from '@tanstack/react-query'
import { router } from 'expo-router'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { routes } from '@/core/navigation'
import { useJournalQuery, usePreferences } from '@/core/session'
import { space } from '@/core/theme'
import { useToday } from '@/core/time'
import { Button, Card, EmptyPrompt, List, Loaded, MenuRow, Row, Screen, Text } from '@/core/ui'
import { findYardHistory, type YardHistory } from './queries'
import { useText } from './useText'
import { YardEntryCard } from './YardEntryCard'

export function YardTimelineRow({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  return (
    <Card flush>
      <MenuRow
        icon={NotebookText}
        title={t('title')}
        detail={t('detail')}
        onPress={() => router.navigate(routes.apiaryTimeline(apiaryId))}
      />
    </Card>
  )
}

export function YardTimelineScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const today = useToday()
  const [isWhole, setWhole] = useState(false)
  const query = useJournalQuery<YardHistory | null>(
    ['yardHistory', apiaryId, today, isWhole],
    (db) => findYardHistory(db, apiaryId, isWhole ? undefined : today),
    { placeholderData: keepPreviousData },
  )
  const addNote = (): void => router.navigate(routes.newApiaryNote(apiaryId))
  return (
    <Loaded query={query}>
      {({ apiary, seasons }) => (
        <Screen
          title={t('title')}
          subtitle={apiary.name}
          footer={<Button label={t('addNote')} icon={Plus} onPress={addNote} grow />}
        >
          <List<YardSeason | YardEntry>
            syncs
            items={seasons.flatMap((season) => [season, ...season.entries])}
            keyOf={(row) => ('season' in row ? row.season.name : row.key)}
            getItemType={(row) => ('season' in row ? 'season' : row.type)}
            render={(row) =>
              'season' in row ? <SeasonTitle {...row} /> : <YardEntryCard entry={row} />
            }
            onEndReached={() => setWhole(true)}
            empty={
              <EmptyPrompt
                icon={NotebookText}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
          />
        </Screen>
      )}
    </Loaded>
  )
}

function SeasonTitle({ season, honey }: YardSeason): ReactNode {
  const t = useText()
  const amount = describeHoney(honey, usePreferences())
  return (
    <Row justify="space-between" style={{ paddingTop: space.gap }} wrap>
      <Text kind="title" role="heading">
        {season.name}
      </Text>
      {honey.records > 0 && (
        <Text kind="strong" tone="inkSoft">
          {t('seasonHoney', { amount })}
        </Text>
      )}
    </Row>
  )
}
