import { warningsOf, type Visit } from '@broodbook/domain/inspections'
import { keyBy } from 'es-toolkit/array/keyBy'
import type { ReactNode } from 'react'
import { useTerms } from '@/core/i18n'
import { openRecord } from '@/core/navigation'
import { useFindings } from '@/core/records'
import { useJournalQuery } from '@/core/session'
import { Button, Card, Cells, Chip, List, Loaded, Row, Screen, Text } from '@/core/ui'
import { readVisitsOf, type RoundInYard } from './storedRound'
import { useText } from './useText'

interface Props extends RoundInYard {
  /** For a hive that has no inspection. */
  onVisit(hiveId: string): void
  onFinish(): void
}

export function RoundSummary({ round, hives, onVisit, onFinish }: Props): ReactNode {
  const t = useText()
  const query = useJournalQuery(['roundSummary', round], (db) => readVisitsOf(db, round), {
    select: (visits) => keyBy(visits, ({ inspection }) => inspection.hiveId),
  })
  const inspected = hives.filter(({ id }) => query.data?.[id]).length
  return (
    <Screen
      title={t('summary')}
      subtitle={hives[0]?.apiaryName}
      footer={<Button label={t('finish')} onPress={onFinish} grow />}
    >
      <Loaded query={query}>
        {(byHive) => (
          <List
            header={
              <Text kind="lead">
                {t('inspected', { count: inspected })} ·{' '}
                {t('skipped', { count: hives.length - inspected })}
              </Text>
            }
            items={hives}
            keyOf={({ id }) => id}
            render={({ id, name }) => {
              const visit = byHive[id]
              return visit ? (
                <Found name={name} visit={visit} />
              ) : (
                <Skipped name={name} onVisit={() => onVisit(id)} />
              )
            }}
          />
        )}
      </Loaded>
    </Screen>
  )
}

function Found({ name, visit }: { name: string; visit: Visit }): ReactNode {
  const { inspection } = visit
  const warnings = warningsOf(inspection, useTerms())
  return (
    <Card
      attention={warnings.length > 0}
      onPress={() => openRecord({ type: 'inspection', id: inspection.id })}
    >
      <Heading name={name}>
        {warnings.map((label) => (
          <Chip key={label} label={label} status="attention" />
        ))}
      </Heading>
      <Cells cells={useFindings(visit)} />
      {inspection.note ? (
        <Text kind="small" tone="inkSoft" numberOfLines={4}>
          {inspection.note}
        </Text>
      ) : null}
    </Card>
  )
}

function Skipped({ name, onVisit }: { name: string; onVisit(): void }): ReactNode {
  const t = useText()
  return (
    <Card onPress={onVisit}>
      <Heading name={name}>
        <Chip label={t('wasSkipped')} />
      </Heading>
    </Card>
  )
}

function Heading({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" wrap>
      <Text kind="lead" style={{ flexGrow: 1 }}>
        {name}
      </Text>
      {children}
    </Row>
  )
}
