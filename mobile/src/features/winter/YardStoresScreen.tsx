import { fromKg } from '@broodbook/domain/units'
import { USUAL_WINTER_TARGET_KG } from '@broodbook/domain/winter'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { routes } from '@/core/navigation'
import { useJournalQuery, usePreferences } from '@/core/session'
import { useToday } from '@/core/time'
import { Button, Card, List, Loaded, MenuRow, Screen, Text } from '@/core/ui'
import { findSite, readHivesAt, readStores, type Site, type WinterStores } from './queries'
import { StoresCard } from './StoresCard'
import { useText } from './useText'
import { useWording } from './useWording'

export function YardStoresScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const today = useToday()
  const query = useJournalQuery(['yardStores', apiaryId, today], async (db) => {
    const site = await findSite(db, apiaryId)
    return site && { site, all: await readStores(db, site, await readHivesAt(db, site), today) }
  })
  return <Loaded query={query}>{(found) => <YardStores {...found} />}</Loaded>
}

function YardStores({ site, all }: { site: Site; all: WinterStores[] }): ReactNode {
  const t = useText()
  const format = useFormats()
  const say = useWording(site.hemisphere)
  const { unitWeight } = usePreferences()
  const target = fromKg(site.winterTargetKg ?? USUAL_WINTER_TARGET_KG, unitWeight)
  const total = say.total(all)
  const hiveIds = all.filter(({ shortKg }) => shortKg > 0).map(({ hive }) => hive.id)

  const header = (
    <>
      <Card>
        {total && <Text kind="lead">{total}</Text>}
        <Text tone="inkSoft">{say.tally(all)}</Text>
        <Text kind="small" tone="inkQuiet">
          {t('guidance')}
        </Text>
      </Card>
      <Card flush>
        <MenuRow
          title={t('yardTarget', { weight: format.typedAmount(Math.round(target), unitWeight) })}
          onPress={() => router.navigate(routes.editApiary(site.id))}
        />
      </Card>
    </>
  )
  const footer = (
    <>
      <Button
        label={t('weigh.title')}
        look={hiveIds.length > 0 ? 'secondary' : 'primary'}
        onPress={() => router.navigate(routes.weighYard(site.id))}
        grow
      />
      {hiveIds.length > 0 && (
        <Button
          label={t('feed', { count: hiveIds.length })}
          onPress={() => router.navigate(routes.batch('feeding', { apiaryId: site.id, hiveIds }))}
          grow
        />
      )}
    </>
  )
  return (
    <Screen title={t('title')} subtitle={site.name} footer={footer}>
      <List
        header={header}
        items={all}
        keyOf={({ hive }) => hive.id}
        render={(winter) => (
          <StoresCard
            title={<Text kind="lead">{winter.hive.name}</Text>}
            winter={winter}
            hemisphere={site.hemisphere}
          />
        )}
      />
    </Screen>
  )
}
