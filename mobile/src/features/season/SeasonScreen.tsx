import type { Both, Season } from '@broodbook/domain/season'
import { router } from 'expo-router'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import { useState, type ReactNode } from 'react'
import { readSeasons } from '@/core/data'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { EmptyPrompt, Loaded, Page, Pill, PillBar, Screen } from '@/core/ui'
import { Feed } from './Feed'
import { Honey } from './Honey'
import { readSeasonRecords } from './queries'
import { useText } from './useText'
import { Winter } from './Winter'

export function SeasonScreen(): ReactNode {
  const t = useText()
  const format = useFormats()
  const today = useToday()
  const [year, setYear] = useState<number>()
  const seasons = useJournalQuery(['seasons', today], (db) => readSeasons(db, today))
  const chosen = seasons.data?.find(({ now }) => now.year === year) ?? seasons.data?.[0]

  return (
    <Screen
      title={t('title')}
      subtitle={chosen && `${format.date(chosen.now.from)} – ${format.date(chosen.now.to)}`}
    >
      {seasons.data && seasons.data.length > 1 && (
        <PillBar>
          {seasons.data.map(({ now }) => (
            <Pill
              key={now.year}
              label={now.name}
              selected={now === chosen?.now}
              onPress={() => setYear(now.year)}
            />
          ))}
        </PillBar>
      )}
      <Page syncs>
        <Loaded query={seasons}>
          {() =>
            chosen ? (
              <Summary seasons={chosen} />
            ) : (
              <EmptyPrompt
                icon={ChartColumn}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{
                  label: t('empty.action'),
                  onPress: () => router.dismissTo(routes.hives()),
                }}
              />
            )
          }
        </Loaded>
      </Page>
    </Screen>
  )
}

function Summary({ seasons }: { seasons: Both<Season> }): ReactNode {
  const records = useJournalQuery(['season', seasons], (db) => readSeasonRecords(db, seasons))
  return (
    <Loaded query={records}>
      {(both) => (
        <>
          <Honey {...both} />
          <Feed {...both} />
          <Winter {...both} />
        </>
      )}
    </Loaded>
  )
}
