import type { Placed } from '@broodbook/domain/hives'
import { hivesWaiting, honeyTotal, type Portion } from '@broodbook/domain/honey'
import { dotted } from '@broodbook/domain/language'
import { sharesBy, type Both } from '@broodbook/domain/season'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useHoneyWording } from '@/core/honey'
import { routes } from '@/core/navigation'
import { Card, Notice, Pill, Row, Section } from '@/core/ui'
import { ByQueen } from './ByQueen'
import { EstimatesApart } from './EstimatesApart'
import { HoneyByMonth } from './HoneyByMonth'
import type { SeasonRecords } from './queries'
import { Ranking } from './Ranking'
import { Total } from './Total'
import { useText, useYieldText } from './useText'

const GROUPINGS = ['place', 'hive', 'queen'] as const

type Grouping = (typeof GROUPINGS)[number]

export function Honey({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const yieldText = useYieldText()
  const { say, amountOf } = useHoneyWording()
  const harvests = { now: now.harvests, before: before.harvests }
  const apiaries = sharesBy(harvests, ({ place }) => place.id).length
  const waiting = hivesWaiting(now.harvests)
  const toBook = { label: say('book'), onPress: () => router.navigate(routes.honeyBook) }
  const [chosen, setGrouping] = useState<Grouping>('place')
  const grouping = chosen === 'place' && apiaries < 2 ? 'hive' : chosen
  const homeOf = ({ hive, place }: Placed<Portion>): string =>
    dotted(hive.name, apiaries > 1 && place.name)

  return (
    <Section title={t('honey')}>
      <Card>
        <Total amounts={harvests} seasons={{ now: now.season, before: before.season }} />
        <HoneyByMonth now={now} before={before} />
      </Card>
      {waiting > 0 && <Notice message={yieldText('waiting', { count: waiting })} action={toBook} />}
      {now.uncountedLots > 0 && (
        <Notice message={yieldText('uncounted', { count: now.uncountedLots })} action={toBook} />
      )}
      {apiaries > 0 && (
        <>
          <Row gap="xs" role="tablist" wrap>
            {GROUPINGS.filter((by) => by !== 'place' || apiaries > 1).map((by) => (
              <Pill
                key={by}
                role="tab"
                label={t(`by.${by}`)}
                selected={by === grouping}
                onPress={() => setGrouping(by)}
              />
            ))}
          </Row>
          {grouping === 'queen' ? (
            <ByQueen season={now.season} harvests={now.harvests} homeOf={homeOf} />
          ) : (
            <EstimatesApart
              key={grouping}
              items={sharesBy(harvests, (harvest) => harvest[grouping].id)}
              honeyOf={({ amounts }) => honeyTotal(amounts.now)}
            >
              {(shares) => (
                <Card>
                  <Ranking<Placed<Portion>>
                    shares={shares}
                    nameOf={grouping === 'hive' ? homeOf : ({ place }) => place.name}
                    amountOf={amountOf}
                    seasonBefore={before.season.name}
                  />
                </Card>
              )}
            </EstimatesApart>
          )}
        </>
      )}
    </Section>
  )
}
