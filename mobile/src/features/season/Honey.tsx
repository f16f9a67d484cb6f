import { sharesBy, type Both, type CreditedHarvest, type Share } from '@broodbook/domain/season'
import { useState, type ReactNode } from 'react'
import { Card, Pill, Row, Section } from '@/core/ui'
import { HoneyByMonth } from './HoneyByMonth'
import type { SeasonRecords } from './queries'
import { Ranking } from './Ranking'
import { Total } from './Total'
import { useText } from './useText'

const GROUPINGS = ['place', 'hive', 'queen'] as const

type Grouping = (typeof GROUPINGS)[number]

export function Honey({ now, before }: Both<SeasonRecords>): ReactNode {
  const t = useText()
  const harvests = { now: now.harvests, before: before.harvests }
  const sharesOf = (by: Grouping): Share<CreditedHarvest>[] =>
    sharesBy(harvests, (harvest) => harvest[by]?.id ?? '')
  const apiaries = sharesOf('place').length
  const [grouping, setGrouping] = useState<Grouping>(apiaries > 1 ? 'place' : 'hive')

  function nameOf({ place, hive, queen }: CreditedHarvest): string {
    if (grouping === 'place') return place.name
    const home = apiaries > 1 ? `${hive.name} · ${place.name}` : hive.name
    if (grouping === 'hive') return home
    if (!queen) return t('noQueen')
    const mark = queen.markNumber ? ` (${queen.markNumber})` : ''
    return `${t('queen', { year: queen.year })}${mark} · ${home}`
  }

  return (
    <Section title={t('honey')}>
      <Card>
        <Total amounts={harvests} seasons={{ now: now.season, before: before.season }} />
        <HoneyByMonth now={now} before={before} />
      </Card>
      {apiaries > 0 && (
        <>
          <Row gap="xs" role="tablist" wrap>
            {GROUPINGS.map((by) => (
              <Pill
                key={by}
                role="tab"
                label={t(`by.${by}`)}
                selected={by === grouping}
                onPress={() => setGrouping(by)}
              />
            ))}
          </Row>
          <Card>
            <Ranking
              key={grouping}
              shares={sharesOf(grouping)}
              nameOf={nameOf}
              seasonBefore={before.season.name}
            />
          </Card>
        </>
      )}
    </Section>
  )
}
