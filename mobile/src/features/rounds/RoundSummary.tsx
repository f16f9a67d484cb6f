import { warningsOf, type Visit } from '@broodbook/domain/inspections'
import { dotted } from '@broodbook/domain/language'
import { keyBy } from 'es-toolkit/array/keyBy'
import type { ReactNode } from 'react'
import { useHives } from '@/core/hives'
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
  const skipped = hives.length - inspected
  const needy = useHives(round.apiaryId).data?.filter(({ reasons }) => reasons.length > 0) ?? []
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
                {dotted(
                  t('inspected', { count: inspected }),
                  skipped > 0 && t('skipped', { count: skipped }),
                )}
              </Text>
            }
            items={hives}
            keyOf={({ id }) => id}
            render={({ id, name }) => {
              const visit = byHive[id]
              return visit ? (
                <Found name={name} visit={visit} isNeedy={needy.some((hive) => hive.id === id)} />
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

interface FoundProps {
  name: string
  visit: Visit
  /** A finding alone does not tell: a colony that is raising a queen should have queen cells. */
  isNeedy: boolean
}

function Found({ name, visit, isNeedy }: FoundProps): ReactNode {
  const { inspection } = visit
  const warnings = warningsOf(inspection, useTerms())
  return (
    <Card
      attention={isNeedy && warnings.length > 0}
      onPress={() => openRecord({ type: 'inspection', id: inspection.id })}
    >
      <Heading name={name}>
        {warnings.map((label) => (
          <Chip key={label} label={label} status={isNeedy ? 'attention' : undefined} />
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
