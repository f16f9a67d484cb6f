import { isPutAway } from '@broodbook/domain/apiaries'
import { isLiving } from '@broodbook/domain/hives'
import type { Apiary } from '@broodbook/domain/records'
import { partition } from 'es-toolkit/array/partition'
import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import type { ReactNode } from 'react'
import { readApiaries } from '@/core/data'
import { useHives } from '@/core/hives'
import { useCommonText } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { EmptyPrompt, Fab, HiveIcon, List, Loaded, Page, SectionTitle, TabScreen } from '@/core/ui'
import { ApiaryCard } from './ApiaryCard'
import { Counts } from './Counts'
import { PutAwayList } from './PutAway'
import { Reports } from './Reports'
import { useText } from './useText'

interface Props {
  actions?: ReactNode
  /** Shown under the counts, such as a round to resume. */
  notices?: ReactNode
  dueThisWeek: number
  /** Shown under the cards. */
  credit: ReactNode
  /** The lines on an apiary's card. */
  cardLines(apiary: Apiary): ReactNode
}

const addApiary = (): void => router.navigate(routes.newApiary)
const addHive = (): void => router.navigate(routes.newHive())

export function ApiariesScreen({ actions, ...slots }: Props): ReactNode {
  const t = useText()
  const common = useCommonText()
  const apiaries = useJournalQuery(['apiaries'], readApiaries)
  return (
    <TabScreen title={common('tabs.apiaries')} actions={apiaries.data?.length ? actions : null}>
      <Loaded query={apiaries}>
        {(all) =>
          all.length > 0 ? (
            <ApiaryList apiaries={all} {...slots} />
          ) : (
            <Page syncs>
              <EmptyPrompt
                icon={MapPin}
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('add'), onPress: addApiary }}
              />
            </Page>
          )
        }
      </Loaded>
    </TabScreen>
  )
}

function ApiaryList({
  apiaries,
  notices,
  dueThisWeek,
  cardLines,
  credit,
}: Props & { apiaries: Apiary[] }): ReactNode {
  const t = useText()
  return (
    <Loaded query={useHives()}>
      {(hives) => {
        const living = hives.filter((hive) => isLiving(hive.status))
        const [putAway, inUse] = partition(apiaries, (apiary) =>
          isPutAway(apiary, living.filter((hive) => hive.apiaryId === apiary.id).length),
        )
        return (
          <>
            <List
              syncs
              items={inUse}
              keyOf={(apiary) => apiary.id}
              header={
                <>
                  {hives.length > 0 && <Counts hives={living} dueThisWeek={dueThisWeek} />}
                  {notices}
                  <SectionTitle title={t('yours')} />
                </>
              }
              footer={
                <>
                  <PutAwayList apiaries={putAway} />
                  {credit}
                  {hives.length > 0 ? (
                    <Reports apiaries={apiaries.length} colonies={living.length} />
                  ) : (
                    <EmptyPrompt
                      icon={HiveIcon}
                      title={t('firstHive.title')}
                      message={t('firstHive.message')}
                      action={{ label: t('addHive'), onPress: addHive }}
                    />
                  )}
                </>
              }
              render={(apiary) => (
                <ApiaryCard
                  apiary={apiary}
                  hives={living.filter((hive) => hive.apiaryId === apiary.id)}
                >
                  {cardLines(apiary)}
                </ApiaryCard>
              )}
            />
            <Fab label={t('add')} onPress={addApiary} />
          </>
        )
      }}
    </Loaded>
  )
}
