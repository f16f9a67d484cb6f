import type { ReactNode } from 'react'
import { useJournalQuery } from '@/core/session'
import { Card, Loaded, Page, Section } from '@/core/ui'
import { Colonies } from './Colonies'
import { CurrentQueen } from './CurrentQueen'
import { NoQueen } from './NoQueen'
import { PastQueen } from './PastQueen'
import { findColony } from './queries'
import { useText } from './useText'

export function QueenAndColony({ hiveId }: { hiveId: string }): ReactNode {
  const t = useText()
  const query = useJournalQuery(['colony', hiveId], (db) => findColony(db, hiveId))
  return (
    <Loaded query={query}>
      {(colony) => (
        <Page syncs>
          {colony.current ? <CurrentQueen queen={colony.current} /> : <NoQueen {...colony} />}
          {colony.past.length > 0 && (
            <Section title={t('past')}>
              <Card flush>
                {colony.past.map((queen) => (
                  <PastQueen key={queen.id} queen={queen} />
                ))}
              </Card>
            </Section>
          )}
          <Colonies {...colony} />
        </Page>
      )}
    </Loaded>
  )
}
