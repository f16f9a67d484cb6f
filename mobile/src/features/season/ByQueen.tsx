import type { Placed } from '@broodbook/domain/hives'
import type { Portion } from '@broodbook/domain/honey'
import { queenYields, type Season } from '@broodbook/domain/season'
import type { ReactNode } from 'react'
import { useHoneyWording } from '@/core/honey'
import { useJournalQuery } from '@/core/session'
import { Card, Fact, Loaded, Text } from '@/core/ui'
import { EstimatesApart } from './EstimatesApart'
import { FirstOnes } from './FirstOnes'
import { QueenCard } from './QueenCard'
import { readQueensDuring } from './queenQueries'
import { useText } from './useText'

interface Props {
  season: Season
  harvests: Placed<Portion>[]
  homeOf(harvest: Placed<Portion>): string
}

export function ByQueen({ season, harvests, homeOf }: Props): ReactNode {
  const t = useText()
  const { amountOf } = useHoneyWording()
  const query = useJournalQuery(['queensDuring', season], (db) => readQueensDuring(db, season))
  if (harvests.length === 0)
    return <Text tone="inkSoft">{t('against.nothing', { season: season.name })}</Text>

  return (
    <Loaded query={query}>
      {(queens) => {
        const { yields, ofNoQueen } = queenYields(harvests, queens)
        return (
          <>
            <EstimatesApart items={yields} honeyOf={({ honey }) => honey}>
              {(some) => (
                <FirstOnes
                  items={some}
                  render={(hers) => (
                    <QueenCard key={hers.queen.id} hers={hers} season={season} homeOf={homeOf} />
                  )}
                />
              )}
            </EstimatesApart>
            {ofNoQueen.length > 0 && (
              <Card>
                <Fact label={t('noQueen')} value={amountOf(ofNoQueen)} />
              </Card>
            )}
          </>
        )
      }}
    </Loaded>
  )
}
