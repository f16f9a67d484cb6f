import type { Hive } from '@broodbook/domain/records'
import type { ReactNode } from 'react'
import { useFormats, useTerms } from '@/core/i18n'
import { useJournalQuery } from '@/core/session'
import { Card, Column, Loaded, Page, Section } from '@/core/ui'
import { CurrentQueen } from './CurrentQueen'
import { Fact } from './Fact'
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
          <ColonyFacts hive={colony.hive} />
        </Page>
      )}
    </Loaded>
  )
}

function ColonyFacts({ hive }: { hive: Hive }): ReactNode {
  const t = useText()
  const term = useTerms()
  const format = useFormats()
  return (
    <Section title={t('colony')}>
      <Card>
        <Column gap="s">
          <Fact label={t('status')} value={term(`hiveStatus.${hive.status}`)} />
          <Fact label={t('origin')} value={term(`hiveOrigin.${hive.origin}`)} />
          <Fact label={t('established')} value={format.date(hive.establishedOn)} />
        </Column>
      </Card>
    </Section>
  )
}
