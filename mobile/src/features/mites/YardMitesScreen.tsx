import { DAYS_A_COUNT_HOLDS } from '@broodbook/domain/mites'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useFormats } from '@/core/i18n'
import { LevelChips } from '@/core/mites'
import { routes } from '@/core/navigation'
import { usePreferences } from '@/core/session'
import { Button, Card, List, Loaded, Row, Screen, Text } from '@/core/ui'
import { CourseLines } from './CourseCard'
import { Tally } from './Tally'
import { useText } from './useText'
import { useYardMites, type HiveStanding } from './useYardMites'

export function YardMitesScreen({ apiaryId }: { apiaryId: string }): ReactNode {
  const t = useText()
  const { miteLimits } = usePreferences()
  const query = useYardMites(apiaryId)
  const hiveIds = query.data?.filter(({ tooHigh }) => tooHigh).map(({ hive }) => hive.id) ?? []
  const count = hiveIds.length
  return (
    <Screen
      title={t('title')}
      subtitle={query.data?.[0]?.hive.apiaryName}
      footer={
        <>
          <Button
            label={t('list.title')}
            look="secondary"
            onPress={() => router.navigate(routes.yardWash(apiaryId))}
            grow
          />
          <Button
            label={count > 0 ? t('yard.treatSome', { count }) : t('yard.treat')}
            onPress={() =>
              router.navigate(
                routes.batch('treatment', count > 0 ? { apiaryId, hiveIds } : { apiaryId }),
              )
            }
            grow
          />
        </>
      }
    >
      <Loaded query={query}>
        {(standings) => (
          <List
            syncs
            header={
              <Card>
                <Tally standings={standings} />
              </Card>
            }
            items={standings}
            keyOf={({ hive }) => hive.id}
            render={(standing) => <StandingCard {...standing} />}
            footer={
              miteLimits && (
                <Text kind="small" tone="inkQuiet">
                  {t('guidance')}
                </Text>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  )
}

function StandingCard({ hive, mites, counted, treated, tooHigh }: HiveStanding): ReactNode {
  const t = useText()
  const format = useFormats()
  const level = tooHigh ?? counted
  return (
    <Card attention={tooHigh !== null} onPress={() => router.navigate(routes.monitoring(hive.id))}>
      <Row justify="space-between" wrap>
        <Text kind="lead">{hive.name}</Text>
        <Text kind="small" tone="inkQuiet">
          {level ? format.day(level.at) : t('yard.notCounted', { count: DAYS_A_COUNT_HOLDS })}
        </Text>
      </Row>
      {level && <LevelChips level={level} />}
      {treated && <CourseLines course={treated} mites={mites} />}
    </Card>
  )
}
