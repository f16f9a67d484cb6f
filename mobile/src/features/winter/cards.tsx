import { isLiving } from '@broodbook/domain/hives'
import { isBeforeWinter } from '@broodbook/domain/winter'
import { compact } from 'es-toolkit/array/compact'
import { router } from 'expo-router'
import Snowflake from 'lucide-react-native/icons/snowflake'
import type { ReactNode } from 'react'
import { findRecord } from '@/core/journal'
import { routes } from '@/core/navigation'
import { useJournalQuery } from '@/core/session'
import { useToday } from '@/core/time'
import { Card, MenuRow, Text } from '@/core/ui'
import { findSite, readHivesAt, readStores, type Site, type WinterStores } from './queries'
import { StoresCard } from './StoresCard'
import { useText } from './useText'
import { useWording } from './useWording'

/** On a hive, from late summer until winter. */
export function HiveStores({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const today = useToday()
  const { data } = useJournalQuery(['hiveStores', hiveId, today], async (db) => {
    const hive = await findRecord(db, 'hive', hiveId)
    const site = hive && (await findSite(db, hive.apiaryId))
    if (!site || !isLiving(hive.status) || !isBeforeWinter(today, site.hemisphere)) return null
    const [winter] = await readStores(db, site, [hive], today)
    return winter && { winter, hemisphere: site.hemisphere }
  })
  const title = (
    <Text kind="heading" tone="inkQuiet">
      {t('title')}
    </Text>
  )
  return data && <StoresCard title={title} {...data} />
}

/** On an apiary, from late summer until winter. */
export function YardStoresCard({ apiaryId }: { apiaryId: string }): ReactNode {
  const today = useToday()
  const { data } = useJournalQuery(['yardStoresCard', apiaryId, today], async (db) => {
    const site = await findSite(db, apiaryId)
    if (!site || !isBeforeWinter(today, site.hemisphere)) return null
    return { site, all: await readStores(db, site, await readHivesAt(db, site), today) }
  })
  return data && data.all.length > 0 && <YardTotal {...data} />
}

function YardTotal({ site, all }: { site: Site; all: WinterStores[] }): ReactNode {
  const t = useText()
  const say = useWording(site.hemisphere)
  return (
    <Card flush>
      <MenuRow
        icon={Snowflake}
        title={t('title')}
        detail={compact([say.total(all), say.tally(all)]).join('\n')}
        onPress={() => router.navigate(routes.yardStores(site.id))}
      />
    </Card>
  )
}
